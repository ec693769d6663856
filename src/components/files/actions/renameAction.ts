import Pencil from 'lucide-react-native/icons/pencil';

import { promptName } from '@/components/directories/promptName';
import { promptFileNames } from '@/components/files/promptFileNames';
import { renameDirectory } from '@/services/directories/moveDirectory';
import type { FileEntry, FileSelection } from '@/types/files';
import { getDisplayName, getNoteTargetName, isSignatureName } from '@/utils/attachmentNames';
import { parseFileName } from '@/utils/fileNames';
import { formatCount } from '@/utils/format';
import { getSingleDirectory } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** Notes and signatures attach by name, so they follow their files and get no page number. */
function listRenamableFiles({ directories, files }: FileSelection): FileEntry[] {
  if (directories.length > 0) return [];
  return files.filter(
    ({ name, noteTargetId }) =>
      noteTargetId === null && (files.length === 1 || !isSignatureName(name)),
  );
}

function getPromptContent(files: FileEntry[]) {
  const [file] = files;
  if (!file || files.length > 1) return { title: `Rename ${formatCount(files.length, 'file')}` };
  const isOrphanedNote = getNoteTargetName(file.name) !== null;
  const initialValue = isOrphanedNote ? getDisplayName(file.name) : parseFileName(file.name).stem;
  return { title: 'Rename file', initialValue };
}

export const renameAction: FileAction = {
  label: 'Rename',
  icon: Pencil,
  isAvailable: (selection) =>
    getSingleDirectory(selection) !== null || listRenamableFiles(selection).length > 0,

  async runAction(services, selection) {
    const confirmLabel = 'Rename';
    const directory = getSingleDirectory(selection);
    if (!directory) {
      const files = listRenamableFiles(selection);
      return promptFileNames(services, files, { ...getPromptContent(files), confirmLabel });
    }
    const renamedDirectory = await promptName({
      icon: Pencil,
      title: 'Rename folder',
      confirmLabel,
      initialValue: directory.name,
      applyName: (name) => renameDirectory(services, directory.id, name),
    });
    return renamedDirectory !== null;
  },
};
