import { Notice } from '@/components/primitives/Notice';
import { getRecipientName } from '@/components/recipients/getRecipientName';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOwnerKeyUnusable, useUnusableKeys } from '@/hooks/camera/useUnusableKeys';
import { formatList } from '@/utils/format';

interface RecipientKeyNoticeProps {
  keyIds: string[];
  onChange: (keyIds: string[]) => void;
}

export function OwnerKeyNotice({ hasAction }: { hasAction: boolean }) {
  const { openKeychainLauncher } = useServices();
  const action = { label: 'Open OpenKeychain', onPress: () => openKeychainLauncher.openApp() };
  return (
    <Notice
      tone="error"
      title="Photos cannot be encrypted"
      message={`${ERROR_MESSAGES.ownerKeyUnusable} Extend or restore it there, or change your key in Settings.`}
      action={hasAction ? action : undefined}
    />
  );
}

/** Names the unusable keys among `keyIds` before the shutter, and offers to remove them. */
export function RecipientKeyNotice({ keyIds, onChange }: RecipientKeyNoticeProps) {
  const unusableKeys = useUnusableKeys(keyIds);
  const isOwnerKeyUnusable = useIsOwnerKeyUnusable();
  if (isOwnerKeyUnusable || unusableKeys.length === 0) return null;
  const usableKeyIds = keyIds.filter((id) => !unusableKeys.some(({ keyId }) => keyId === id));
  return (
    <Notice
      tone="warning"
      title={`New photos will not open for ${formatList(unusableKeys.map(getRecipientName))}`}
      message={ERROR_MESSAGES.recipientKeyUnusable}
      action={{ label: 'Remove', onPress: () => onChange(usableKeyIds) }}
    />
  );
}
