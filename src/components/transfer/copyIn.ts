import KeyRound from 'lucide-react-native/icons/key-round';
import PenOff from 'lucide-react-native/icons/pen-off';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import type { BatchResult } from '@/services/batch/runBatch';
import type { Services } from '@/services/Services';
import { createImportBatch } from '@/services/transfer/createImportBatch';
import type { ImportedFile, ImportedPublicKey, ImportResult } from '@/services/transfer/importFile';
import { showToast } from '@/store/toastStore';
import type { ExternalFile } from '@/types/documents';
import { formatCount } from '@/utils/format';

import { describeItems } from './describeItems';

function describeImport(results: ImportResult[]): string {
  const fileCount = results.filter(({ type }) => type === 'file').length;
  return fileCount > 0
    ? `${formatCount(fileCount, 'file')} copied in`
    : `${formatCount(results.length, 'public key')} found`;
}

async function offerKeyImport(services: Services, { name, keyBytes }: ImportedPublicKey) {
  const isConfirmed = await showConfirmation({
    icon: KeyRound,
    title: 'Add this key to OpenKeychain?',
    message: `“${name}” is a public key. With it you can encrypt files for its owner and check their signatures.`,
    confirmLabel: 'Add key',
    cancelLabel: 'Later',
  });
  if (isConfirmed) await services.openKeychainLauncher.openKeyImport(keyBytes);
}

async function reportDroppedSignatures(imports: ImportedFile[]): Promise<void> {
  const files = imports.filter((result) => result.isSignatureDropped).map(({ file }) => file);
  if (files.length === 0) return;
  await showMessageDialog({
    icon: PenOff,
    tone: 'warning',
    title: 'Signature not kept',
    message: `${describeItems(files)} arrived signed but not encrypted. Sealfolio encrypted the content without the signature. Keep the original as proof of who signed it.`,
  });
}

function reportDroppedText(imports: ImportedFile[]): void {
  const files = imports.filter(({ isTextDropped }) => isTextDropped).map(({ file }) => file);
  if (files.length === 0) return;
  showToast({
    tone: 'warning',
    message: `Only the OpenPGP part of ${describeItems(files)} was copied in, not the text around it.`,
  });
}

function reportPlaintextOriginals(imports: ImportedFile[]): void {
  const originalCount = imports.filter(({ wasPlaintext }) => wasPlaintext).length;
  if (originalCount === 0) return;
  const originals =
    originalCount === 1 ? 'original is still where it was' : 'originals are still where they were';
  showToast({
    tone: 'warning',
    message: `${formatCount(originalCount, 'file')} encrypted on the way in. The unencrypted ${originals}.`,
  });
}

/** Imports files of other apps with progress, and reports the result. */
export async function copyInFiles(
  services: Services,
  externalFiles: ExternalFile[],
  directoryId: string,
): Promise<BatchResult<ExternalFile, ImportResult>> {
  const batch = await runBatchAction({
    ...createImportBatch(services, externalFiles, directoryId),
    progressTitle: 'Copying in',
    pastParticiple: 'copied in',
    describeResults: describeImport,
  });
  const imports = batch.results.filter((result) => result.type === 'file');
  await reportDroppedSignatures(imports);
  for (const result of batch.results) {
    if (result.type === 'publicKey') await offerKeyImport(services, result);
  }
  reportDroppedText(imports);
  reportPlaintextOriginals(imports);
  return batch;
}

/** Has the user pick files in the system picker and imports them. */
export async function copyIn(services: Services, directoryId: string): Promise<void> {
  const externalFiles = await services.systemPicker.pickFiles();
  if (externalFiles.length > 0) await copyInFiles(services, externalFiles, directoryId);
}
