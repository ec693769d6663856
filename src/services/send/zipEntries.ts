import { getNoteTargetName, NOTE_SUFFIX } from '@/utils/attachmentNames';
import { splitContentName } from '@/utils/contentTypes';
import { sanitizeDirectoryName, sanitizeFileName } from '@/utils/nameRules';
import { joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { sortTargetsFirst } from '../files/attachments';
import { createUniquePathResolver } from '../files/createUniquePathResolver';
import type { SelectedFile } from '../files/expandSelection';
import { escapeDeviceName, getOutgoingExtension } from './sendNames';
import type { SendContent } from './SendRequest';

/** Returns the case-folded path of each directory of `files`, which no file may get. */
function getDirectoryPaths(files: SelectedFile[]): Set<string> {
  return new Set(
    files.flatMap(({ directoryNames }) =>
      directoryNames.map((_, depth) => foldCase(joinPath(...directoryNames.slice(0, depth + 1)))),
    ),
  );
}

/** Returns `a.jpg` for `a.jpg.asc`, and `a.jpg.note.txt` for the note that is attached to it. */
function getEntryName(
  { name, noteTargetId }: SelectedFile,
  content: SendContent,
  namesById: Map<string, string>,
): string {
  const getPlaintextName = (storedName: string) =>
    escapeDeviceName(
      sanitizeFileName(
        splitContentName(storedName).stem + getOutgoingExtension(storedName, content),
      ),
    );
  const targetName =
    noteTargetId === null ? null : (namesById.get(noteTargetId) ?? getNoteTargetName(name));
  return targetName === null ? getPlaintextName(name) : getPlaintextName(targetName) + NOTE_SUFFIX;
}

/** Gives the plaintext of each file a unique entry path that is valid on Windows. */
export function listZipEntries(content: SendContent): { file: SelectedFile; path: string }[] {
  const files = sortTargetsFirst(content.files).map((file) => ({
    ...file,
    directoryNames: file.directoryNames.map(sanitizeDirectoryName).map(escapeDeviceName),
  }));
  const namesById = new Map(files.map(({ id, name }) => [id, name]));
  const resolvePath = createUniquePathResolver(getDirectoryPaths(files));

  // `a.jpg.asc` and `a.jpg.gpg` have one plaintext name, so a note finds its file by ID.
  return files.map((file) => ({
    file,
    path: resolvePath(
      { ...file, name: getEntryName(file, content, namesById) },
      file.noteTargetId ?? file.id,
    ),
  }));
}
