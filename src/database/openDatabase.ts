import { MIB } from '@/constants/limits';
import type { SqlConnection } from '@/types/adapters';

import { Database } from './Database';
import { MIGRATIONS } from './migrations';
import { buildSql } from './sql';

// Without a limit, the log keeps the size of the largest transaction, such as a migration.
const MAX_RETAINED_LOG_BYTES = 8 * MIB;

/** Configures `connection` and applies the pending migrations, each in its own transaction. */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  await connection.executeScript(`
    PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = ${MAX_RETAINED_LOG_BYTES};
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;`);
  const database = new Database(connection);
  const appliedCount = await database.queryNumber(buildSql`PRAGMA user_version`);

  for (const [index, script] of migrations.entries()) {
    if (index >= appliedCount) {
      await database.runScript(`${script} PRAGMA user_version = ${index + 1};`);
    }
  }
  return database;
}
