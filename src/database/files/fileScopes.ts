import type { FileKind, FileScope, FileSort } from '@/types/files';

import type { Database } from '../Database';
import { prepareFileNameMatch, prepareFileSearch, type FileMatch } from '../search';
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

const COLLECTION_MATCHES = {
  favorites: {
    condition: buildSql`f.is_favorite = 1 AND ${IS_OUTSIDE_TRASH}`,
    isClassCondition: true,
  },
  trash: { condition: buildSql`f.deleted_at IS NOT NULL`, isClassCondition: false },
};

async function prepareScopeMatch(database: Database, scope: FileScope): Promise<FileMatch> {
  switch (scope.type) {
    case 'directory':
      return { condition: buildSql`f.directory_id = ${scope.directoryId}`, isClassCondition: true };
    case 'favorites':
    case 'trash': {
      const match = COLLECTION_MATCHES[scope.type];
      if (!scope.query) return match;
      const nameCondition = await prepareFileNameMatch(database, scope.query);
      return {
        condition: buildSql`${match.condition} AND ${nameCondition}`,
        isClassCondition: false,
      };
    }
    case 'search': {
      const match = await prepareFileSearch(database, scope);
      return { ...match, condition: buildSql`${match.condition} AND ${IS_OUTSIDE_TRASH}` };
    }
  }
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
