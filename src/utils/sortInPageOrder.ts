import type { FileEntry } from '@/types/files';

import { getSortKey } from './fileNames';

type Page = Pick<FileEntry, 'capturedAt' | 'name'> & { directoryNames?: string[] };

function getOrderKey({ directoryNames = [], capturedAt, name }: Page): string {
  const directoryKey = directoryNames.map(getSortKey).join('/');
  return [directoryKey, capturedAt ? 0 : 1, capturedAt, getSortKey(name)].join('\0');
}

/** Within a directory: captured photos, oldest first, then other files in natural name order. */
export function sortInPageOrder<File extends Page>(files: File[]): File[] {
  return files
    .map((file) => ({ file, key: getOrderKey(file) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ file }) => file);
}
