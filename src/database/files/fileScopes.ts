import type { FileKind, FileScope, FileSort } from '@/types/files';

import type { Database } from '../Database';
import { prepareFileSearch } from '../search';
import { buildSql, type SqlStatement } from '../sql';

export interface FileFilter {
  scope: FileScope;
  kind?: FileKind;
}

// The indexes are named, because without statistics the planner cannot tell which are small.
const SCOPE_INDEXES = {
  directory: {
    date: buildSql`INDEXED BY files_by_date`,
    name: buildSql`INDEXED BY files_by_sort_key`,
    size: buildSql`INDEXED BY files_by_size`,
  },
  favorites: {
    date: buildSql`INDEXED BY favorite_files_by_date`,
    name: buildSql`INDEXED BY favorite_files_by_sort_key`,
    size: buildSql`INDEXED BY favorite_files_by_size`,
  },
  trash: {
    date: buildSql`INDEXED BY deleted_files_by_date`,
    name: buildSql`INDEXED BY deleted_files_by_sort_key`,
    size: buildSql`INDEXED BY deleted_files_by_size`,
  },
  // In another order every match is read for its sort key, which is fastest in table order.
  search: {
    date: buildSql`INDEXED BY files_for_search`,
    name: buildSql`NOT INDEXED`,
    size: buildSql`NOT INDEXED`,
  },
};

async function prepareScopeCondition(database: Database, scope: FileScope): Promise<SqlStatement> {
  switch (scope.type) {
    case 'directory':
      return buildSql`f.directory_id = ${scope.directoryId}`;
    case 'favorites':
      return buildSql`
        f.is_favorite = 1
        AND (SELECT trashed_at FROM directories WHERE id = f.directory_id) IS NULL`;
    case 'trash':
      return buildSql`f.deleted_at IS NOT NULL`;
    case 'search':
      return prepareFileSearch(database, scope);
  }
}

/** Returns the FROM and WHERE clauses that select the files of a scope as `f`. */
export async function prepareScopeSource(
  database: Database,
  { scope, kind }: FileFilter,
  sortField: FileSort['field'] = 'date',
): Promise<SqlStatement> {
  return buildSql`
    files f ${SCOPE_INDEXES[scope.type][sortField]}
    WHERE ${await prepareScopeCondition(database, scope)} AND f.is_missing = 0
      AND ${kind ? buildSql`f.kind = ${kind}` : true}`;
}
