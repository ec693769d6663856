import type { FileStore } from '@/types/fileStore';
import { joinPath } from '@/utils/paths';

/** Returns the path of every file on disk at or below `path`, hidden ones included. */
export async function listFilePaths(fileStore: FileStore, path: string): Promise<string[]> {
  const stat = await fileStore.getFileStat(path);
  if (!stat?.isDirectory) return stat ? [path] : [];
  const pathGroups: string[][] = [];
  for (const { name } of await fileStore.listDirectory(path)) {
    pathGroups.push(await listFilePaths(fileStore, joinPath(path, name)));
  }
  return pathGroups.flat();
}
