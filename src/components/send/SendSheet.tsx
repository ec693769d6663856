import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { describeItems } from '@/components/transfer/describeItems';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useSendForm } from '@/hooks/send/useSendForm';
import { useSendRecipients } from '@/hooks/send/useSendRecipients';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import type { SendPlan } from '@/services/send/planSend';
import type { SendDestination } from '@/services/send/SendRequest';
import { SourceFileError } from '@/services/send/SourceFileError';
import type { FileEntry } from '@/types/files';
import { getUserMessage } from '@/utils/errors';
import { formatCount } from '@/utils/format';

import { PageStrip } from './PageStrip';
import { runSend } from './runSend';
import { SendFormatControl } from './SendFormatControl';
import { SendOptionRows } from './SendOptionRows';
import { SendRecipients } from './SendRecipients';

interface SendSheetProps {
  plan: SendPlan;
  onClose: (isSent: boolean) => void;
}

function describeFiles(files: FileEntry[]): string {
  const arePhotos = files.length > 1 && files.every(({ kind }) => kind === 'photo');
  return arePhotos ? formatCount(files.length, 'photo') : describeItems(files);
}

function getRefusalTitle(refusal: unknown): string | undefined {
  return refusal instanceof SourceFileError ? describeItems(refusal.files) : undefined;
}

/** Stays open until a send succeeds, so that Cancel or a failure keeps every choice. */
export function SendSheet({ plan, onClose }: SendSheetProps) {
  const services = useServices();
  const recipients = useSendRecipients();
  const form = useSendForm(plan);
  const { options, refusal } = form;
  const isPdf = options.format === 'pdf';
  const isDisabled = refusal !== null || !recipients.areKeysUsable;

  async function submitForm(destination: SendDestination) {
    const { directoryId } = plan;
    const request = { ...options, recipientKeyIds: recipients.keyIds, destination, directoryId };
    if (await runSend(services, request)) onClose(true);
  }

  const requestClose = useExclusiveHandler(async () => {
    const message = 'The page order and the file name go back to how they were.';
    if (!form.hasEdits || (await confirmDiscard('Keep editing', message))) onClose(false);
  });

  function renderSaveButton(label: string, destination: SendDestination) {
    return (
      <Button
        isCompact
        variant="tonal"
        label={label}
        isDisabled={isDisabled}
        onPress={() => submitForm(destination)}
        style={styles.saveButton}
      />
    );
  }

  const footer = (
    <>
      {refusal && (
        <Notice tone="error" message={getUserMessage(refusal)} title={getRefusalTitle(refusal)} />
      )}
      <Button
        label="Encrypt and send"
        icon={Lock}
        isDisabled={isDisabled}
        onPress={() => submitForm('shareSheet')}
      />
      <View style={styles.saveButtons}>
        {renderSaveButton('Save to files', 'systemPicker')}
        {isPdf && renderSaveButton('Save to vault', 'location')}
      </View>
    </>
  );

  return (
    <Sheet
      title={`Send ${describeFiles(options.files)}`}
      subtitle={
        options.files.length === 1
          ? 'Your original stays as it is.'
          : 'Your originals stay as they are.'
      }
      footer={footer}
      onClose={requestClose}
    >
      <SendRecipients recipients={recipients} />
      {options.files.some(({ kind }) => kind === 'zip') && (
        <Notice
          tone="warning"
          message="Encrypted files inside a ZIP still open only for their own recipients. Unzip it first to send them to someone else."
          style={styles.notice}
        />
      )}
      <SendFormatControl form={form} />
      {isPdf && options.files.length > 1 && (
        <PageStrip pages={options.files} onChange={(files) => form.updateOptions({ files })} />
      )}
      <SendOptionRows form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
  saveButtons: { flexDirection: 'row', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
