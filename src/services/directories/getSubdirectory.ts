import type { Database } from '@/database/Database';
import { getDirectory } from '@/database/directories';
import type { DirectoryEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

/** Returns a directory that may be renamed, moved or deleted, which the root of a location is not. */
export async function getSubdirectory(
  database: Database,
  id: string,
): Promise<DirectoryEntry & { parentId: string }> {
  const { parentId, ...directory } = await getDirectory(database, id);
  if (parentId === null) throw new AppError('unexpected', `id names a location root (id=${id})`);
  return { ...directory, parentId };
}
