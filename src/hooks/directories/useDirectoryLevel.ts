import { getDirectory, listDirectorySummaries } from '@/database/directories';
import { useDirectoryScan } from '@/hooks/files/useDirectoryScan';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { getRelativeSegments } from '@/utils/paths';

/** Reads a directory, the names that lead to it and its subdirectories, and scans it meanwhile. */
export function useDirectoryLevel(directoryId: string) {
  const scan = useDirectoryScan(directoryId);
  const level = useIndexQuery(['directoryLevel', directoryId], async ({ database }) => {
    const directory = await getDirectory(database, directoryId);
    const root = await getDirectory(database, directory.location);
    return {
      directory,
      pathNames: [root.name, ...getRelativeSegments(directory.path, root.path)],
      children: await listDirectorySummaries(database, directoryId),
    };
  });
  return {
    level: level.data,
    error: level.error ?? scan.error,
    reloadLevel: () => Promise.all([scan.forceScan(), level.refetch()]),
  };
}
