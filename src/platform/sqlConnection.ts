import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/adapters';
import { ignoreFailure } from '@/utils/errors';

import { mapStorageErrors } from './nativeErrors';
import { preferenceStore } from './preferenceStore';
import { createStatementCache } from './statementCache';

const DATABASE_NAME = 'index.db';
const CORRUPTION_FLAG_KEY = 'hasIndexReportedCorruption';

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

/** Reads the schema, and every page only if a statement has reported corruption. */
async function isDatabaseIntact(database: SQLiteDatabase, isFlagged: boolean): Promise<boolean> {
  try {
    await database.execAsync('SELECT count(*) FROM sqlite_master');
    if (!isFlagged) return true;
    const [row] = await database.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)');
    return row?.quick_check === 'ok';
  } catch (error) {
    if (!CORRUPTION_PATTERN.test(String(error))) throw error;
    return false;
  }
}

// "Try again" opens the database again, and expo-sqlite deletes none that has an open handle.
let openDatabase: SQLiteDatabase | undefined;

async function closeDatabase(): Promise<void> {
  const database = openDatabase;
  openDatabase = undefined;
  await database?.closeAsync();
}

/**
 * Replaces a corrupt database with an empty one, which a scan rebuilds. Otherwise every launch
 * would fail until the user cleared the app's storage, and the files with it.
 */
async function openReadableDatabase(): Promise<SQLiteDatabase> {
  await closeDatabase();
  openDatabase = await openDatabaseAsync(DATABASE_NAME);
  const isFlagged = (await preferenceStore.getItem(CORRUPTION_FLAG_KEY)) === 'true';
  if (!(await isDatabaseIntact(openDatabase, isFlagged))) {
    await closeDatabase();
    await deleteDatabaseAsync(DATABASE_NAME);
    openDatabase = await openDatabaseAsync(DATABASE_NAME);
  }
  if (isFlagged) await ignoreFailure(preferenceStore.setItem(CORRUPTION_FLAG_KEY, 'false'));
  return openDatabase;
}

function runSql<Result>(operation: () => Promise<Result>): Promise<Result> {
  return mapStorageErrors(() =>
    operation().catch(async (error: unknown) => {
      if (CORRUPTION_PATTERN.test(String(error))) {
        await preferenceStore.setItem(CORRUPTION_FLAG_KEY, 'true');
      }
      throw error;
    }),
  );
}

/** Opens `files/SQLite/index.db`. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await mapStorageErrors(openReadableDatabase);
  const getStatement = createStatementCache(database);

  function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return runSql(async () => {
      const statement = await getStatement(sql);
      const cursor = await statement.executeAsync<Row>(escapeParameters(parameters));
      return cursor.getAllAsync();
    });
  }

  return {
    executeScript(sql) {
      return runSql(() => database.execAsync(sql));
    },
    async runStatement(sql, parameters) {
      await executeStatement(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const rows = await executeStatement<Row & Record<string, SqlValue>>(sql, parameters);
      rows.forEach(unescapeRow);
      return rows;
    },
  };
}
