import Copy from 'lucide-react-native/icons/copy';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { pickDirectory } from '@/components/directories/pickDirectory';
import { describeItems } from '@/components/transfer/describeItems';
import { duplicateFile } from '@/services/files/duplicateFile';
import type { FileEntry } from '@/types/files';
import { getNoteTargetName, isSignatureName } from '@/utils/attachmentNames';
import { getSelectionDirectoryId } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** Notes and signatures are copied with their files, and never alone. */
function isStandalone({ name }: FileEntry): boolean {
  return getNoteTargetName(name) === null && !isSignatureName(name);
}

export const duplicateAction: FileAction = {
  label: 'Duplicate',
  icon: Copy,
  isAvailable: ({ directories, files }) =>
    directories.length === 0 &&
    files.some(isStandalone) &&
    !files.some(({ containsPlaintext }) => containsPlaintext),

  async runAction(services, selection) {
    const files = selection.files.filter(isStandalone);
    const directory = await pickDirectory({
      title: `Duplicate ${describeItems(files)}`,
      subtitle: 'Choose a folder',
      confirmLabel: 'Duplicate here',
      initialDirectoryId: getSelectionDirectoryId(selection),
    });
    if (!directory) return false;

    await runBatchAction({
      progressTitle: 'Duplicating',
      pastParticiple: 'duplicated',
      items: files,
      operation: ({ id }) => duplicateFile(services, id, directory.id),
      describeResults: (copies) => `${describeItems(copies)} added to ${directory.name}`,
    });
    return true;
  },
};
