import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/adapters';
import { AppError } from '@/utils/errors';

/** Real SQLite in memory. `PRAGMA max_page_count` simulates a full disk. */
export class SqlJsConnection implements SqlConnection {
  readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async executeScript(sql: string): Promise<void> {
    mapDiskFullError(() => this.database.exec(sql));
  }

  async runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    mapDiskFullError(() => this.database.run(sql, parameters));
  }

  async queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.database.prepare(sql, parameters);
    try {
      // Like expo-sqlite, and unlike `getAsObject`, this reads the column names once.
      const columnNames = statement.getColumnNames();
      const rows: Row[] = [];
      while (mapDiskFullError(() => statement.step())) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- `sql` determines the row type, which only the caller knows.
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}

function mapDiskFullError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (!String(error).includes('database or disk is full')) throw error;
    throw new AppError('diskFull', 'SQLite returned SQLITE_FULL', { cause: error });
  }
}
