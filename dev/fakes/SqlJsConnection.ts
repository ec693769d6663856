import type { Database, Statement } from 'sql.js';

import { MAX_CACHED_STATEMENT_COUNT } from '@/constants/limits';
import type { SqlConnection, SqlValue } from '@/types/adapters';
import { AppError } from '@/utils/errors';

/** Real SQLite in memory. `PRAGMA max_page_count` simulates a full disk. */
export class SqlJsConnection implements SqlConnection {
  protected readonly database: Database;
  private readonly statementsBySql = new Map<string, Statement>();

  constructor(database: Database) {
    this.database = database;
  }

  async executeScript(sql: string): Promise<void> {
    mapSqlErrors(() => this.database.exec(sql));
  }

  async runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    mapSqlErrors(() => this.getStatement(sql).run(parameters));
  }

  async queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = mapSqlErrors(() => this.getStatement(sql));
    try {
      statement.bind(parameters);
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
      statement.reset();
    }
  }

  /** sql.js reopens the connection for this, which aborts a transaction and resets every pragma. */
  exportDatabase(): Uint8Array {
    this.freeStatements();
    return this.database.export();
  }

  /** Like the Android adapter, this compiles each SQL text once. */
  private getStatement(sql: string): Statement {
    if (this.statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) this.freeStatements();
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    return statement;
  }

  private freeStatements(): void {
    this.statementsBySql.forEach((statement) => statement.free());
    this.statementsBySql.clear();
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
