import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/primitives/Chip';
import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { Notice } from '@/components/primitives/Notice';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { Text } from '@/components/primitives/Text';
import { getRecipientName } from '@/components/recipients/getRecipientName';
import { pickRecipients } from '@/components/recipients/pickRecipients';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { SendRecipientsState } from '@/hooks/send/useSendRecipients';
import type { Recipient } from '@/services/keys/recipients';
import { formatFingerprint } from '@/utils/format';
import { OWNER_NAME } from '@/utils/keyNames';

const SHORT_KEY_ID_LENGTH = 8;
const SKELETON_WIDTH = 104;

/** Adds the short key ID where two listed keys have one name. */
function getChipLabel(recipient: Recipient, listedRecipients: Recipient[]): string {
  const name = getRecipientName(recipient);
  const isUnique =
    listedRecipients.filter((other) => getRecipientName(other) === name).length === 1;
  if (isUnique) return name;
  return `${name} · ${formatFingerprint(recipient.keyId.slice(-SHORT_KEY_ID_LENGTH))}`;
}

export function SendRecipients({ recipients }: { recipients: SendRecipientsState }) {
  const { keyIds, listedRecipients, error } = recipients;

  async function openPicker() {
    const pickedKeyIds = await pickRecipients({ keyIds });
    if (pickedKeyIds) recipients.replaceKeys(pickedKeyIds);
  }

  function renderChip(recipient: Recipient) {
    const { keyId, usability } = recipient;
    const isSelected = keyIds.includes(keyId);
    return (
      <Chip
        key={keyId}
        role="checkbox"
        label={getChipLabel(recipient, listedRecipients)}
        isSelected={isSelected}
        {...(isSelected ? { trailingIcon: X } : { icon: UserPlus, tone: 'muted' })}
        {...(usability !== 'usable' && { icon: TriangleAlert, tone: 'error' })}
        onPress={() => recipients.toggleKey(keyId)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Who can open it" />
      <View style={styles.section}>
        <View style={styles.chips}>
          <Chip label={OWNER_NAME} icon={Lock} />
          {recipients.isLoading && (
            <Skeleton width={SKELETON_WIDTH} height={SIZES.chip} borderRadius={RADII.chip} />
          )}
          {listedRecipients.map(renderChip)}
          <Chip label="Add" accessibilityLabel="Add recipient" icon={Plus} onPress={openPicker} />
        </View>
        {keyIds.length === 0 && (
          <Text variant="caption" tone="warning" aria-live="polite">
            Only you can open it. Choose who it is for.
          </Text>
        )}
        {listedRecipients.some(({ usability }) => usability !== 'usable') && (
          <Notice tone="error" message={ERROR_MESSAGES.recipientKeyUnusable} />
        )}
        {error && (
          <ErrorNotice
            title="The keys could not be checked"
            error={error}
            onRetry={recipients.reloadKeys}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SIZES.touchTarget - SIZES.chip,
  },
});
