import { listSubtree } from '@/database/directories';
import { listSubtreePlaintextFiles } from '@/database/files/fileLookups';
import { getBaseName, joinPath } from '@/utils/paths';

import { isHiddenName } from '../files/hiddenNames';
import { inspectFile } from '../files/inspectFile';
import { listFilePaths } from '../files/listFilePaths';
import type { StorageDependencies } from '../Services';

interface PlaintextFile {
  path: string;
  /** Absent for a hidden file, which has no row. */
  id?: string;
}

/** Lists the plaintext files below a directory that the caller has just scanned. */
export async function listPlaintextFiles(
  { database, fileStore }: StorageDependencies,
  directoryId: string,
): Promise<PlaintextFile[]> {
  const files: PlaintextFile[] = await listSubtreePlaintextFiles(database, directoryId);
  for (const directory of await listSubtree(database, directoryId)) {
    const items = await fileStore.listDirectory(directory.path);
    for (const { name } of items.filter((item) => isHiddenName(item.name))) {
      for (const path of await listFilePaths(fileStore, joinPath(directory.path, name))) {
        const { containsPlaintext } = await inspectFile(fileStore, path, getBaseName(path), 'ends');
        if (containsPlaintext) files.push({ path });
      }
    }
  }
  return files;
}
