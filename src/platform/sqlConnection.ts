import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/adapters';

import { mapStorageErrors } from './nativeErrors';

const DATABASE_NAME = 'index.db';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. */
const CORRUPTION_PATTERN =
  /file is not a database|database disk image is malformed|malformed database schema/;

/**
 * Expo reads a returned string with this prefix as a native reference and crashes if there is none.
 * A file name or user ID can have it, so it is stored with a control character in place of `#`.
 * The length is kept, because statements compute offsets in paths.
 */
const REFERENCE_PREFIX = '__expo_dynamic_extension__#';
const ESCAPED_PREFIX = '__expo_dynamic_extension__\u0001';

function escapeParameters(parameters: SqlValue[]): SqlValue[] {
  return parameters.map((value) =>
    typeof value === 'string' ? value.replaceAll(REFERENCE_PREFIX, ESCAPED_PREFIX) : value,
  );
}

/** Changes `row` in place. */
function unescapeRow(row: Record<string, SqlValue>): void {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'string') row[column] = value.replaceAll(ESCAPED_PREFIX, REFERENCE_PREFIX);
  }
}

/**
 * Replaces a database whose schema is corrupt with an empty one, which a scan rebuilds. Otherwise
 * every launch would fail until the user cleared the app's storage, and the files with it.
 */
async function openReadableDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    await database.execAsync('SELECT count(*) FROM sqlite_master');
    return database;
  } catch (error) {
    await database.closeAsync();
    if (!CORRUPTION_PATTERN.test(String(error))) throw error;
    await deleteDatabaseAsync(DATABASE_NAME);
    return openDatabaseAsync(DATABASE_NAME);
  }
}

/** Opens `files/SQLite/index.db`. Calls run on a thread pool, so overlapping ones have no order. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await mapStorageErrors(openReadableDatabase);
  return {
    executeScript(sql) {
      return mapStorageErrors(() => database.execAsync(sql));
    },
    async runStatement(sql, parameters) {
      await mapStorageErrors(() => database.runAsync(sql, escapeParameters(parameters)));
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const rows = await mapStorageErrors(() =>
        database.getAllAsync<Row & Record<string, SqlValue>>(sql, escapeParameters(parameters)),
      );
      rows.forEach(unescapeRow);
      return rows;
    },
  };
}
