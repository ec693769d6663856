import { parseFileName } from '@/utils/fileNames';
import { sanitizeDirectoryName, sanitizeFileName } from '@/utils/nameRules';
import { getBaseName, joinPath } from '@/utils/paths';

import { createEntryPathResolver } from '../archive/createEntryPathResolver';
import { sortTargetsFirst } from '../files/attachments';
import type { SelectedFile } from '../files/expandSelection';
import { escapeDeviceName, getOutgoingExtension } from './sendNames';
import type { SendContent } from './SendRequest';

/** Returns a resolver that gives no file the path of one of the directories of `files`. */
function createPlaintextPathResolver(files: SelectedFile[]) {
  const resolvePath = createEntryPathResolver();
  const reservedPaths = new Set<string>();
  for (const file of files) {
    for (const [depth, name] of file.directoryNames.entries()) {
      const directoryNames = file.directoryNames.slice(0, depth);
      const path = joinPath(...directoryNames, name);
      if (!reservedPaths.has(path)) resolvePath({ ...file, name, directoryNames });
      reservedPaths.add(path);
    }
  }
  return resolvePath;
}

/** Gives the plaintext of each file a unique entry path that is valid on Windows. */
export function listZipEntries(content: SendContent): { file: SelectedFile; path: string }[] {
  const files = sortTargetsFirst(content.files).map((file) => ({
    ...file,
    directoryNames: file.directoryNames.map(sanitizeDirectoryName).map(escapeDeviceName),
  }));
  // Numbering the stored names keeps each note with its file. Names can collide again afterwards,
  // as `a.jpg.asc` and `a.jpg.gpg` do.
  const resolveStoredPath = createEntryPathResolver();
  const resolvePlaintextPath = createPlaintextPathResolver(files);

  return files.map((file) => {
    const { stem } = parseFileName(getBaseName(resolveStoredPath(file)));
    const name = escapeDeviceName(
      sanitizeFileName(stem + getOutgoingExtension(file.name, content)),
    );
    return { file, path: resolvePlaintextPath({ ...file, name }) };
  });
}
