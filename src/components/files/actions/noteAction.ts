import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { NoteAddress } from '@/services/notes/noteSchemas';
import type { FileSelection } from '@/types/files';
import { isSignatureName } from '@/utils/attachmentNames';
import { getSingleDirectory, getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

function getNoteAddress(selection: FileSelection): NoteAddress | null {
  const directory = getSingleDirectory(selection);
  if (directory) return { type: 'directory', id: directory.id };
  const file = getSingleFile(selection);
  if (!file || file.kind === 'note' || isSignatureName(file.name)) return null;
  return { type: 'file', id: file.id };
}

/** Opens the note of one file or directory, or a new one if it has none. */
export const noteAction: FileAction = {
  label: 'Add note',
  icon: NotebookPen,
  isAvailable: (selection) => getNoteAddress(selection) !== null,
  async runAction(_services, selection) {
    const address = getNoteAddress(selection);
    if (address) router.navigate({ pathname: '/note', params: address });
    return address !== null;
  },
};
