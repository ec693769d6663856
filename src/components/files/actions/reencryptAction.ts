import Users from 'lucide-react-native/icons/users';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { createBatchConfirmation } from '@/components/fileCryptography/confirmLosses';
import { createRecursiveAction } from '@/components/fileCryptography/createRecursiveAction';
import { describeOutcomes } from '@/components/fileCryptography/describeOutcomes';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { pickRecipients } from '@/components/recipients/pickRecipients';
import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { compareRecipients } from '@/services/fileCryptography/resolveRecipients';
import type { FileEntry } from '@/types/files';
import type { KeyRef } from '@/types/keys';
import { formatCount, formatList } from '@/utils/format';
import { getKeyName } from '@/utils/keyNames';

/** Tells what the picker cannot show: the notes in a batch, and recipients of only some files. */
function confirmBatch(files: FileEntry[], audience: string, removedKeys: KeyRef[]) {
  const noteCount = files.filter(({ kind }) => kind === 'note').length;
  const sentences = [`All of them will open only for ${audience}.`];
  if (noteCount > 0) sentences.push(`That includes ${formatCount(noteCount, 'note')}.`);
  if (removedKeys.length > 0) {
    const names = formatList(removedKeys.map(getKeyName));
    sentences.push(`${names} will be removed, but can still open copies made earlier.`);
  }
  return showConfirmation({
    icon: Users,
    title: `Change ${formatCount(files.length, 'file')}?`,
    message: sentences.join(' '),
    confirmLabel: 'Change',
  });
}

export const reencryptAction = createRecursiveAction({
  label: 'Change who can open it',
  icon: Users,
  isEligible: ({ encrypted }) => encrypted,
  emptyMessage: 'There are no encrypted files here.',
  async runOnFiles(services, files) {
    const { commonKeyIds, recipients } = await compareRecipients(services, files);
    const recipientKeyIds = await pickRecipients({ keyIds: commonKeyIds, confirmLabel: 'Save' });
    if (!recipientKeyIds) return false;

    const others = formatCount(recipientKeyIds.length, 'other person', 'other people');
    const audience = recipientKeyIds.length === 0 ? 'you' : `you and ${others}`;
    const removedKeys = recipients.filter(({ keyId }) => !recipientKeyIds.includes(keyId));
    if (files.length > 1 && !(await confirmBatch(files, audience, removedKeys))) return false;

    const confirmLosses = createBatchConfirmation(files.length);
    await runBatchAction({
      progressTitle: 'Encrypting again',
      pastParticiple: 'changed',
      items: files,
      operation: ({ id }) => reencryptFile(services, id, { recipientKeyIds, confirmLosses }),
      describeResults: (outcomes) => describeOutcomes(outcomes, `encrypted for ${audience}`),
    });
    return true;
  },
});
