import { listChildDirectories } from '@/database/directories';
import { findFilesByName, listNumberedNames } from '@/database/files/fileLookups';
import type { DirectoryEntry } from '@/types/files';
import { getAttachmentNames } from '@/utils/attachmentNames';
import { appendCopyNumber, parseFileName, replaceStem } from '@/utils/fileNames';
import { joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'database' | 'fileStore'>;

/** Asks the index, which ignores case on every volume, and the disk, which has unscanned files. */
export async function isAnyNameUsed(
  { database, fileStore }: Dependencies,
  directory: DirectoryEntry,
  candidateNames: string[],
  ownNames: string[] = [],
): Promise<boolean> {
  const foldedOwnNames = ownNames.map(foldCase);
  const names = candidateNames.filter((name) => !foldedOwnNames.includes(foldCase(name)));
  if ((await findFilesByName(database, directory.id, names)).length > 0) return true;
  const stats = await Promise.all(
    names.map((name) => fileStore.getFileStat(joinPath(directory.path, name))),
  );
  return stats.some((stat) => stat !== null);
}

/**
 * Returns `name`, or its first numbered variant, that is free together with its attachment names.
 * So a new file never adopts an orphaned note or signature. `ownNames` count as free.
 */
export async function findUnusedFileName(
  dependencies: Dependencies,
  directory: DirectoryEntry,
  name: string,
  ownNames: string[] = [],
): Promise<string> {
  const { stem } = parseFileName(name);
  // Read at once, so that each earlier copy does not cost a query.
  const numberedNames = new Set(await listNumberedNames(dependencies.database, directory.id, stem));
  ownNames.forEach((ownName) => numberedNames.delete(foldCase(ownName)));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidate = replaceStem(name, appendCopyNumber(stem, copyNumber));
    if (numberedNames.has(foldCase(candidate))) continue;
    const groupNames = [candidate, ...getAttachmentNames(candidate)];
    if (!(await isAnyNameUsed(dependencies, directory, groupNames, ownNames))) return candidate;
  }
}

/** Returns `name`, or its first numbered variant, that is free in `parent`. */
export async function findUnusedDirectoryName(
  dependencies: Dependencies,
  parent: DirectoryEntry,
  name: string,
  ownNames: string[] = [],
): Promise<string> {
  const siblings = await listChildDirectories(dependencies.database, parent.id);
  const siblingNames = new Set(siblings.map((sibling) => foldCase(sibling.name)));
  ownNames.forEach((ownName) => siblingNames.delete(foldCase(ownName)));

  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidate = appendCopyNumber(name, copyNumber);
    if (siblingNames.has(foldCase(candidate))) continue;
    if (!(await isAnyNameUsed(dependencies, parent, [candidate], ownNames))) return candidate;
  }
}
