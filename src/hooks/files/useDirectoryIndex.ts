import { useMemo } from 'react';

import { findDirectory } from '@/database/directories';
import { getSubtreeTotals } from '@/database/directoryTotals';
import { useListSearch } from '@/hooks/search/useListSearch';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import type { FileScope } from '@/types/files';
import { AppError, hasErrorCode } from '@/utils/errors';

import { useDirectoryScan } from './useDirectoryScan';
import { useFileListing } from './useFileListing';

/** The state of the Index screen of one directory. */
export function useDirectoryIndex(directoryId: string) {
  const search = useListSearch();
  const { query } = search;
  const scope = useMemo<FileScope>(
    () => ({ type: 'directory', directoryId, query }),
    [directoryId, query],
  );
  const listing = useFileListing(scope);
  const scan = useDirectoryScan(directoryId);
  const { data: details } = useIndexQuery(['directoryIndex', directoryId], async ({ database }) => {
    const directory = await findDirectory(database, directoryId);
    return directory && { directory, totals: await getSubtreeTotals(database, directory.path) };
  });

  // The file store reports a missing directory as `fileNotFound`.
  const isMissing = details === null || hasErrorCode(scan.error, 'fileNotFound');
  const error = isMissing
    ? new AppError('directoryNotFound', `directory does not exist (directoryId=${directoryId})`)
    : scan.error;

  return { details, isMissing, listing, search, scan: { ...scan, error } };
}
