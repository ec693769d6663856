import Upload from 'lucide-react-native/icons/upload';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { copyOutSelection } from '@/components/transfer/exportFiles';
import { getDirectory } from '@/database/directories';
import { getSubtreeTotals } from '@/database/directoryTotals';
import type { Services } from '@/services/Services';
import type { StorageLocation } from '@/types/files';

const EXPLANATION = {
  icon: Upload,
  title: 'Copy out',
  message:
    'To save files in another folder or on a drive, select them, then tap More and Copy out. Encrypted files stay encrypted.',
};

/** Explains how to copy out a selection, and offers to copy out all of `location`. */
export async function explainCopyOut(services: Services, location: StorageLocation): Promise<void> {
  const root = await getDirectory(services.database, location);
  const { fileCount } = await getSubtreeTotals(services.database, root.path);
  if (fileCount === 0) return showMessageDialog(EXPLANATION);

  const isConfirmed = await showConfirmation({
    ...EXPLANATION,
    confirmLabel: 'Copy out all',
    cancelLabel: 'Close',
  });
  if (isConfirmed) await copyOutSelection(services, { files: [], directories: [root] });
}
