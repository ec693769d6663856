import PenLine from 'lucide-react-native/icons/pen-line';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { createBatchConfirmation } from '@/components/fileCryptography/confirmLosses';
import { createRecursiveAction } from '@/components/fileCryptography/createRecursiveAction';
import { describeListedRecipients } from '@/components/fileCryptography/describeListedRecipients';
import { describeOutcomes } from '@/components/fileCryptography/describeOutcomes';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { describeItems } from '@/components/transfer/describeItems';
import { signFile } from '@/services/fileCryptography/signFile';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { isSignatureName } from '@/utils/attachmentNames';

async function confirmSigning(services: Services, files: FileEntry[]): Promise<boolean> {
  const names = await describeListedRecipients(services, files);
  const recipientNotice = names
    ? ` Anything addressed to ${names} is encrypted for them again.`
    : '';
  const detachedNotice = files.every(({ encrypted }) => encrypted)
    ? ''
    : ' A file that is not encrypted gets a separate signature file beside it.';
  return showConfirmation({
    icon: PenLine,
    title: `Sign ${describeItems(files)}?`,
    message: `Your signature shows that a file came from you and has not changed since.${recipientNotice}${detachedNotice}`,
    confirmLabel: 'Sign',
  });
}

export const signAction = createRecursiveAction({
  label: 'Sign',
  icon: PenLine,
  isEligible: ({ name }) => !isSignatureName(name),
  emptyMessage: 'There are no files here to sign.',
  async runOnFiles(services, files) {
    if (!(await confirmSigning(services, files))) return false;
    const confirmLosses = createBatchConfirmation(files.length);
    await runBatchAction({
      progressTitle: 'Signing',
      pastParticiple: 'signed',
      items: files,
      operation: ({ id }) => signFile(services, id, confirmLosses),
      describeResults: (outcomes) => describeOutcomes(outcomes, 'signed'),
    });
    return true;
  },
});
