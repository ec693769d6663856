import LockOpen from 'lucide-react-native/icons/lock-open';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import type { ExportSource } from '@/services/transfer/exportFile';
import { formatCount } from '@/utils/format';

type ActionLabel = 'Copy out' | 'Share';

function showPlaintextConfirmation(actionLabel: ActionLabel, message: string): Promise<boolean> {
  return showConfirmation({
    icon: LockOpen,
    tone: 'error',
    title: `${actionLabel} without encryption?`,
    message,
    confirmLabel: `${actionLabel} unencrypted`,
  });
}

/** Resolves to true if `files` hold no plaintext, or if the user agrees that it leaves the app. */
export async function confirmPlaintextExport(
  files: ExportSource[],
  actionLabel: ActionLabel,
): Promise<boolean> {
  const [firstFile, ...otherFiles] = files.filter(({ containsPlaintext }) => containsPlaintext);
  if (!firstFile) return true;
  const others =
    otherFiles.length > 0 ? ` and ${formatCount(otherFiles.length, 'other file')}` : '';
  return showPlaintextConfirmation(
    actionLabel,
    `An unencrypted copy of “${firstFile.name}”${others} will be outside Sealfolio, where other apps and people can read it.`,
  );
}

/** Asks about a file that is listed as encrypted and that the plaintext guard refused. */
export function confirmUnexpectedPlaintext(
  name: string,
  actionLabel: ActionLabel,
): Promise<boolean> {
  return showPlaintextConfirmation(
    actionLabel,
    `Part of “${name}” is damaged or not encrypted. Outside Sealfolio, other apps and people can read any unencrypted part.`,
  );
}
