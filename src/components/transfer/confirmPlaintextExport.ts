import LockOpen from 'lucide-react-native/icons/lock-open';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import type { ExportSource } from '@/services/transfer/exportFile';
import { formatCount } from '@/utils/format';

/** Resolves to true if `files` hold no plaintext, or if the user agrees that it leaves the app. */
export async function confirmPlaintextExport(
  files: ExportSource[],
  actionLabel: 'Copy out' | 'Share',
): Promise<boolean> {
  const [firstFile, ...otherFiles] = files.filter(({ containsPlaintext }) => containsPlaintext);
  if (!firstFile) return true;
  const others =
    otherFiles.length > 0 ? ` and ${formatCount(otherFiles.length, 'other file')}` : '';
  return showConfirmation({
    icon: LockOpen,
    tone: 'error',
    title: `${actionLabel} without encryption?`,
    message: `An unencrypted copy of “${firstFile.name}”${others} will be outside Sealfolio, where other apps and people can read it.`,
    confirmLabel: `${actionLabel} unencrypted`,
  });
}
