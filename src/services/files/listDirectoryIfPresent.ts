import type { DirectoryItem, FileStore } from '@/types/fileStore';
import { ignoreErrorCodes } from '@/utils/errors';

/** For a private directory that is created on demand, or that a purge can delete at any time. */
export async function listDirectoryIfPresent(
  fileStore: FileStore,
  path: string,
): Promise<DirectoryItem[]> {
  // Absence is the usual case, and a native exception costs more than a stat.
  if (!(await fileStore.getFileStat(path))) return [];
  return (await ignoreErrorCodes(fileStore.listDirectory(path), 'fileNotFound')) ?? [];
}
