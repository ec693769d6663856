import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { createBatchConfirmation } from '@/components/fileCryptography/confirmLosses';
import { createRecursiveAction } from '@/components/fileCryptography/createRecursiveAction';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { pickRecipients } from '@/components/recipients/pickRecipients';
import { describeItems } from '@/components/transfer/describeItems';
import { deleteOriginal } from '@/services/fileCryptography/deleteOriginal';
import {
  encryptFile,
  isEncryptable,
  type Encryption,
} from '@/services/fileCryptography/encryptFile';
import type { Services } from '@/services/Services';
import { formatCount } from '@/utils/format';

async function offerDeletion(services: Services, encryptions: Encryption[]): Promise<void> {
  const subject = describeItems(encryptions.map(({ original }) => original));
  const isSingle = encryptions.length === 1;
  const isConfirmed = await showConfirmation({
    icon: Trash2,
    tone: 'error',
    title: isSingle ? 'Delete the original?' : 'Delete the originals?',
    message: isSingle
      ? `${subject} is now encrypted. The original can still be read without a key. Deleting it is permanent, so the encrypted file is checked first.`
      : `${subject} are now encrypted. The originals can still be read without a key. Deleting them is permanent, so the encrypted files are checked first.`,
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
  });
  if (!isConfirmed) return;

  const confirmLosses = createBatchConfirmation(encryptions.length);
  await runBatchAction({
    progressTitle: 'Deleting originals',
    pastParticiple: 'deleted',
    items: encryptions.map((encryption) => ({ ...encryption, name: encryption.original.name })),
    operation: (encryption) => deleteOriginal(services, encryption, confirmLosses),
    describeResults: (outcomes) => {
      const deletedCount = outcomes.filter((outcome) => outcome === 'changed').length;
      return `${formatCount(deletedCount, 'original')} deleted`;
    },
  });
}

export const encryptAction = createRecursiveAction({
  label: 'Encrypt',
  icon: Lock,
  isEligible: isEncryptable,
  emptyMessage: 'There are no unencrypted files here.',
  async runOnFiles(services, files) {
    const { defaultRecipientKeyIds: keyIds, signByDefault } = services.settingsStore.getSettings();
    // Any app can put a file into a shared location, so the user must see that it gets signed.
    const confirmLabel = signByDefault ? 'Encrypt and sign' : 'Encrypt';
    const recipientKeyIds = await pickRecipients({ keyIds, confirmLabel });
    if (!recipientKeyIds) return false;
    const { results } = await runBatchAction({
      progressTitle: 'Encrypting',
      pastParticiple: 'encrypted',
      items: files,
      operation: ({ id }) => encryptFile(services, id, recipientKeyIds),
    });
    if (results.length > 0) await offerDeletion(services, results);
    return true;
  },
});
