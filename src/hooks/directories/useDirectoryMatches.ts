import { listScopeDirectories } from '@/database/files/filePages';
import { useIndexQuery } from '@/hooks/useIndexQuery';

/** The directories, at any depth and in any location, whose names contain `query`. */
export function useDirectoryMatches(query: string) {
  return useIndexQuery(['directoryMatches', query], ({ database }) =>
    listScopeDirectories(database, { type: 'search', query, filter: 'all' }),
  );
}
