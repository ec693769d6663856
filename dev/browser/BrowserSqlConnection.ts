import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlValue } from '@/types/adapters';
import { SqlJsConnection } from '@dev/fakes/SqlJsConnection';

import { createSaveScheduler } from './persistence';

const STORAGE_KEY = 'database';
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

export class BrowserSqlConnection extends SqlJsConnection {
  private readonly scheduleSave = createSaveScheduler(() => this.saveDatabase());

  static async openConnection(): Promise<BrowserSqlConnection> {
    const { Database } = await initSqlJs();
    return new BrowserSqlConnection(new Database(await get<Uint8Array>(STORAGE_KEY)));
  }

  override executeScript(sql: string): Promise<void> {
    this.scheduleSave();
    return super.executeScript(sql);
  }

  override runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    this.scheduleSave();
    return super.runStatement(sql, parameters);
  }

  override queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    if (/\bRETURNING\b/i.test(sql)) this.scheduleSave();
    return super.queryRows(sql, parameters);
  }

  private async saveDatabase(): Promise<void> {
    if (this.isInTransaction()) return;
    const pragmaStatements = CONNECTION_PRAGMAS.map(
      (name) => `PRAGMA ${name} = ${this.database.exec(`PRAGMA ${name}`)[0]?.values[0]};`,
    );
    const bytes = this.exportDatabase();
    this.database.exec(pragmaStatements.join(''));
    await set(STORAGE_KEY, bytes);
  }

  /** sql.js does not expose `sqlite3_get_autocommit`, but a nested BEGIN fails. */
  private isInTransaction(): boolean {
    try {
      this.database.exec('BEGIN; COMMIT');
      return false;
    } catch {
      return true;
    }
  }
}
