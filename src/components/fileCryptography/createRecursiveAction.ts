import Info from 'lucide-react-native/icons/info';

import { runWithProgress } from '@/components/batch/runWithProgress';
import type { FileAction } from '@/components/files/actions/FileAction';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { expandSelection } from '@/services/files/expandSelection';
import type { Services } from '@/services/Services';
import type { FileEntry, FileSelection } from '@/types/files';

interface RecursiveAction extends Pick<FileAction, 'label' | 'icon'> {
  isEligible: (file: FileEntry) => boolean;
  /** Shown when the selected directories hold no eligible file. */
  emptyMessage: string;
  /** Receives at least one file, and resolves as `FileAction.runAction` does. */
  runOnFiles: (services: Services, files: FileEntry[]) => Promise<boolean>;
}

/** Builds an action on the eligible files of a selection, those below its directories included. */
export function createRecursiveAction({
  isEligible,
  emptyMessage,
  runOnFiles,
  ...appearance
}: RecursiveAction): FileAction {
  async function runAction(services: Services, selection: FileSelection): Promise<boolean> {
    const { files }: Pick<FileSelection, 'files'> =
      selection.directories.length === 0
        ? selection
        : await runWithProgress('Finding files', ({ signal }) =>
            expandSelection(services, selection, { signal }),
          );
    const eligibleFiles = files.filter(isEligible);
    if (eligibleFiles.length > 0) return runOnFiles(services, eligibleFiles);
    await showMessageDialog({ icon: Info, title: 'Nothing to do', message: emptyMessage });
    return false;
  }

  return {
    ...appearance,
    isAvailable: ({ files, directories }) => directories.length > 0 || files.some(isEligible),
    runAction,
  };
}
