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
    mapSqlErrors(() => this.database.exec(sql));
  }

  async runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    mapSqlErrors(() => this.database.run(sql, parameters));
  }

  async queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = mapSqlErrors(() => this.database.prepare(sql, parameters));
    try {
      // Like expo-sqlite, and unlike `getAsObject`, this reads the column names once.
      const columnNames = statement.getColumnNames();
      const rows: Row[] = [];
      while (mapSqlErrors(() => statement.step())) {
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

function mapSqlErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    const message = String(error);
    const code = message.includes('database or disk is full') ? 'diskFull' : 'storageFailed';
    throw new AppError(code, message, { cause: error });
  }
}
