import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { FullScreenLayer } from '@/components/primitives/FullScreenLayer';
import { Notice } from '@/components/primitives/Notice';
import { RowGroup } from '@/components/primitives/RowGroup';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { SPACING } from '@/constants/layout';
import {
  useRecipientPicker,
  type RecipientPickerState,
} from '@/hooks/recipients/useRecipientPicker';
import type { Recipient } from '@/services/keys/recipients';
import { formatCount, formatList } from '@/utils/format';

import { getRecipientName } from './getRecipientName';
import { RecipientLists } from './RecipientLists';

const TITLE = 'Who can open it';
const MAX_NAMED_RECIPIENT_COUNT = 2;

export interface RecipientPickerOptions {
  /** The initial selection. The owner is always included and need not be listed. */
  keyIds: readonly string[];
  canSaveAsDefault?: boolean;
  confirmLabel?: string;
}

interface RecipientPickerProps extends RecipientPickerOptions {
  onClose: (keyIds: string[] | null) => void;
}

function formatRecipients(recipients: Recipient[]): string {
  return recipients.length > MAX_NAMED_RECIPIENT_COUNT
    ? formatCount(recipients.length, 'recipient')
    : formatList(recipients.map(getRecipientName));
}

function describeDefault({ isDefault, selectedRecipients }: RecipientPickerState): string {
  if (!isDefault) return 'Start with these recipients next time';
  if (selectedRecipients.length === 0) return 'New photos will open only for you';
  return `New photos will also open for ${formatRecipients(selectedRecipients)}`;
}

function getRefusalMessage({ owner, unusableRecipients }: RecipientPickerState): string | null {
  if (owner && owner.usability !== 'usable') {
    return 'Your own key cannot be used. Change it in Settings.';
  }
  if (unusableRecipients.length === 0) return null;
  const recipientText = unusableRecipients.length === 1 ? 'this recipient' : 'these recipients';
  return `Files cannot be encrypted for ${formatRecipients(unusableRecipients)}. Remove ${recipientText} to continue.`;
}

/** A full-screen layer that is open while it is mounted. */
export function RecipientPicker({
  keyIds,
  canSaveAsDefault,
  confirmLabel = 'Done',
  onClose,
}: RecipientPickerProps) {
  const picker = useRecipientPicker(keyIds);
  const refusalMessage = getRefusalMessage(picker);

  // A silently dropped removal would leave files readable by someone whom the user had removed.
  async function requestClose() {
    const canClose =
      !picker.hasChanges ||
      (await confirmDiscard('Keep editing', 'The recipients will stay as they were.'));
    if (canClose) onClose(null);
  }

  const footer = (
    <>
      {refusalMessage && <Notice tone="error" message={refusalMessage} style={styles.footerCard} />}
      {canSaveAsDefault && !refusalMessage && (
        <RowGroup style={styles.footerCard}>
          <SwitchRow
            title="Save as default"
            subtitle={describeDefault(picker)}
            value={picker.isDefault}
            onChange={picker.setIsDefault}
          />
        </RowGroup>
      )}
      <Button
        label={confirmLabel}
        isDisabled={!picker.canConfirm}
        onPress={async () => onClose(await picker.saveSelection())}
      />
    </>
  );

  return (
    <FullScreenLayer label={TITLE} onBack={requestClose}>
      <Screen
        isScrollable
        header={
          <ScreenHeader
            title={TITLE}
            subtitle={formatCount(picker.keyCount, 'key')}
            onBack={requestClose}
          />
        }
        footer={footer}
        contentStyle={styles.content}
      >
        <RecipientLists picker={picker} />
      </Screen>
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -SPACING.md },
  footerCard: { marginBottom: SPACING.xs },
});
