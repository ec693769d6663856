import type { Database } from './Database';
import { buildSql } from './sql';

/** `ids` are of files and directories. They are bound as JSON, which has no parameter limit. */
export function updateFavorites(
  database: Database,
  ids: string[],
  isFavorite: boolean,
): Promise<void> {
  const clauses = buildSql`
    SET is_favorite = ${isFavorite} WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
  return database.runStatements(
    buildSql`UPDATE files ${clauses}`,
    buildSql`UPDATE directories ${clauses}`,
  );
}
