import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';

import { runWithProgress } from '@/components/batch/runWithProgress';
import { showFailures } from '@/components/batch/showFailures';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { createArchive } from '@/services/archive/createArchive';
import { trashFile } from '@/services/trash/moveToTrash';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/format';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const zipAction: FileAction = {
  label: 'Zip',
  icon: FileArchive,
  isAvailable: (selection) => countEntries(selection) > 0,

  async runAction(services, selection) {
    const { archive, failures } = await runWithProgress('Zipping', (control) =>
      createArchive(services, selection, control),
    );
    if (failures.length > 0) {
      const shouldRetry = await showFailures({
        title: `${formatCount(failures.length, 'file')} could not be zipped`,
        message: archive ? `${archive.file.name} holds the rest.` : undefined,
        failures,
        canRetry: true,
      });
      if (shouldRetry) {
        // The new archive replaces the incomplete one, and takes its name.
        const options = { noteIds: new Set<string>(), plaintextPaths: new Set<string>() };
        if (archive) await trashFile(services, archive.file.id, options);
        return zipAction.runAction(services, selection);
      }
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
