import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { MAX_CACHED_STATEMENT_COUNT } from '@/constants/limits';

/**
 * Returns a function that compiles each SQL text once, because compiling a statement takes longer
 * than running it. A statement is valid until the next call.
 */
export function createStatementCache(database: SQLiteDatabase) {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    const statements = [...statementsBySql.values()];
    statementsBySql.clear();
    // SQLite frees a statement whose last run failed, and reports that failure again.
    await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
  }

  return async function getStatement(sql: string): Promise<SQLiteStatement> {
    const cachedStatement = statementsBySql.get(sql);
    if (cachedStatement) return cachedStatement;
    if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
    const statement = await database.prepareAsync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  };
}
