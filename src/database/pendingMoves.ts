import type { Database } from './Database';
import { buildSql, type SqlStatement } from './sql';

/** A file or directory that the index has at `indexedPath` and the disk may have at `otherPath`. */
export interface PendingMove {
  method: 'rename' | 'copy';
  indexedPath: string;
  otherPath: string;
}

export function listPendingMoves(database: Database): Promise<PendingMove[]> {
  return database.queryRows(buildSql`
    SELECT method, indexed_path AS indexedPath, other_path AS otherPath FROM pending_moves`);
}

export function buildPendingMoveInsert(move: PendingMove): SqlStatement {
  return buildSql`
    INSERT OR REPLACE INTO pending_moves (indexed_path, other_path, method)
    VALUES (${move.indexedPath}, ${move.otherPath}, ${move.method})`;
}

export function buildPendingMoveDelete({ indexedPath, otherPath }: PendingMove): SqlStatement {
  return buildSql`
    DELETE FROM pending_moves WHERE indexed_path = ${indexedPath} AND other_path = ${otherPath}`;
}
