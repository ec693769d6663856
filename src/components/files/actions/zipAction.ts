import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';

import { runWithProgress } from '@/components/batch/runWithProgress';
import { showFailures } from '@/components/batch/showFailures';
import { showTaskFailure } from '@/components/batch/showTaskFailure';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { createArchive } from '@/services/archive/createArchive';
import { replaceArchive } from '@/services/archive/replaceArchive';
import type { Services } from '@/services/Services';
import type { StoredContent } from '@/services/transfer/storeContent';
import { showToast } from '@/store/toastStore';
import type { FileSelection } from '@/types/files';
import { formatCount } from '@/utils/format';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** Offers Retry while files fail. `incompleteId` is the archive of the previous attempt. */
async function runZip(
  services: Services,
  selection: FileSelection,
  incompleteId?: string,
): Promise<StoredContent | null> {
  const { archive, failures } = await runWithProgress('Zipping', (control) =>
    incompleteId
      ? replaceArchive(services, incompleteId, selection, control)
      : createArchive(services, selection, control),
  );
  if (failures.length === 0) return archive;
  const shouldRetry = await showFailures({
    title: `${formatCount(failures.length, 'file')} could not be zipped`,
    message: archive ? `${archive.file.name} holds the rest.` : undefined,
    failures,
    canRetry: true,
  });
  return shouldRetry ? runZip(services, selection, archive?.file.id) : archive;
}

export const zipAction: FileAction = {
  label: 'Zip',
  icon: FileArchive,
  isAvailable: (selection) => countEntries(selection) > 0,

  async runAction(services, selection) {
    let archive: StoredContent | null;
    try {
      archive = await runZip(services, selection);
    } catch (error) {
      await showTaskFailure('No ZIP was created', error);
      return false;
    }
    if (archive?.wasPlaintext) {
      await showMessageDialog({
        icon: Lock,
        title: 'This ZIP is encrypted',
        message: `It holds files that were not encrypted, so ${archive.file.name} was encrypted as a whole. Only you can open it.`,
      });
    } else if (archive) {
      showToast({ message: `${archive.file.name} created`, tone: 'success' });
    }
    return true;
  },
};
