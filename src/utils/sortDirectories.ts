import type { DirectorySummary, FileSort } from '@/types/files';

/**
 * Reorders `directories`, which are in natural name order. A sort by date keeps that order, because
 * the index knows only when it first saw a directory.
 */
export function sortDirectories(
  directories: DirectorySummary[],
  { field, isDescending }: FileSort,
): DirectorySummary[] {
  if (field === 'date') return directories;
  const ascending = [...directories];
  if (field === 'size') ascending.sort((first, second) => first.sizeBytes - second.sizeBytes);
  return isDescending ? ascending.reverse() : ascending;
}
