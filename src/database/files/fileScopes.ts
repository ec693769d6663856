import type { CollectionScope, DirectoryScope, FileKind, FileScope, FileSort } from '@/types/files';

import type { Database } from '../Database';
import {
  buildFilterCondition,
  prepareFileNameMatch,
  prepareFileSearch,
  type FileMatch,
} from '../search';
import { buildSql, type SqlStatement } from '../sql';
import { prepareCandidateSource } from './fileCandidates';
import { IS_OUTSIDE_TRASH } from './fileClasses';

export interface FileFilter {
  scope: FileScope;
  kind?: FileKind;
}

interface ScopeQuery {
  /** The FROM and WHERE clauses that select the files as `f`. */
  source: SqlStatement;
  /** Selects the same files, if they are whole classes. */
  classCondition: SqlStatement | null;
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

function buildScopeCondition(scope: DirectoryScope | CollectionScope): SqlStatement {
  switch (scope.type) {
    case 'directory':
      return buildSql`f.directory_id = ${scope.directoryId}`;
    case 'favorites':
      return buildSql`f.is_favorite = 1 AND ${IS_OUTSIDE_TRASH}`;
    case 'trash':
      return buildSql`f.deleted_at IS NOT NULL`;
  }
}

async function prepareScopeMatch(database: Database, scope: FileScope): Promise<FileMatch> {
  if (scope.type === 'search') {
    const match = await prepareFileSearch(database, scope);
    return { ...match, condition: buildSql`${match.condition} AND ${IS_OUTSIDE_TRASH}` };
  }
  const { query, filter = 'all' } = scope;
  const nameCondition = query ? await prepareFileNameMatch(database, query) : true;
  return {
    condition: buildSql`
      ${buildScopeCondition(scope)} AND ${buildFilterCondition(filter)} AND ${nameCondition}`,
    isClassCondition: !query && scope.type !== 'trash',
  };
}

export async function prepareScopeQuery(
  database: Database,
  { scope, kind }: FileFilter,
  sortField: FileSort['field'] = 'date',
): Promise<ScopeQuery> {
  const match = await prepareScopeMatch(database, scope);
  const condition = buildSql`
    ${match.condition} AND f.is_missing = 0 AND ${kind ? buildSql`f.kind = ${kind}` : true}`;
  const index = SCOPE_INDEXES[scope.type][sortField];
  const candidates = await prepareCandidateSource(database, match.candidateQueries ?? [], index);
  return {
    source: buildSql`${candidates} AND ${condition}`,
    classCondition: match.isClassCondition ? condition : null,
  };
}
