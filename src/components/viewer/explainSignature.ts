import { confirmAcceptance } from '@/components/fileCryptography/acceptChanges';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import type { Services } from '@/services/Services';
import { acceptChangedFile, verifyFile } from '@/services/verification/verifyFile';
import { showToast } from '@/store/toastStore';
import type { FileEntry } from '@/types/files';
import { formatFingerprint } from '@/utils/format';

import { SIGNATURE_DESCRIPTIONS } from './signatureDescription';

async function offerAcceptance(services: Services, fileId: string): Promise<void> {
  // `verifyFile` rejects for a file that no longer decrypts, so damage is never accepted.
  const check = await verifyFile(services, fileId);
  if (!(await confirmAcceptance(services, [check.file]))) return;
  await acceptChangedFile(services, check);
  showToast({ message: 'Version accepted', tone: 'success' });
}

async function offerVerification(services: Services, fileId: string, keyId: string): Promise<void> {
  const description = SIGNATURE_DESCRIPTIONS.unknownKey;
  const message = `${description.message}\n\nKey ID:\n${formatFingerprint(keyId)}`;
  const labels = { confirmLabel: 'Check again', cancelLabel: 'Close' };
  if (!(await showConfirmation({ ...description, message, ...labels }))) return;
  const { file } = await verifyFile(services, fileId);
  if (file.sigStatus === 'unknownKey') {
    showToast({ message: 'OpenKeychain still does not have this key.', tone: 'warning' });
  }
}

/** Explains a signature status in a dialog and offers its next step. */
export function explainSignature(
  services: Services,
  { id, signerKeyId, trashedAt }: FileEntry,
  status: keyof typeof SIGNATURE_DESCRIPTIONS,
): Promise<void> {
  if (status === 'changed' && trashedAt === null) return offerAcceptance(services, id);
  if (status === 'unknownKey' && signerKeyId) return offerVerification(services, id, signerKeyId);
  return showMessageDialog(SIGNATURE_DESCRIPTIONS[status]);
}
