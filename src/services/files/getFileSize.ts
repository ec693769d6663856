import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

/** Rejects with `fileNotFound` if `path` does not exist. */
export async function getFileSize(fileStore: FileStore, path: string): Promise<number> {
  const stat = await fileStore.getFileStat(path);
  if (!stat) throw new AppError('fileNotFound', `path does not exist (path=${path})`);
  return stat.sizeBytes;
}
