import pLimit from 'p-limit';

import type { SqlConnection } from '@/types/adapters';
import { ignoreFailure } from '@/utils/errors';

import type { SqlStatement } from './sql';

/** The result that a query had when the snapshot was created. */
export interface Snapshot<Row> {
  readRows(): Promise<Row[]>;
  /** Spares the next transaction the query. `readRows` must not be called afterwards. */
  release(): void;
}

/** Serializes access to one connection, so that no query runs inside another's transaction. */
export class Database {
  private readonly runExclusively = pLimit(1);
  private readonly changeListeners = new Set<() => void>();
  private readonly pendingSnapshotReads = new Set<() => Promise<unknown>>();

  constructor(private readonly connection: SqlConnection) {}

  queryRows<Row>({ text, parameters }: SqlStatement): Promise<Row[]> {
    return this.runExclusively(() => this.connection.queryRows<Row>(text, parameters));
  }

  async queryRow<Row>(statement: SqlStatement): Promise<Row | null> {
    const [row] = await this.queryRows<Row>(statement);
    return row ?? null;
  }

  /** Returns the only column of the first row, or 0 if there is no row. */
  async queryNumber(statement: SqlStatement): Promise<number> {
    const row = await this.queryRow<Record<string, number>>(statement);
    return Object.values(row ?? {})[0] ?? 0;
  }

  /** Defers `statement` until its rows are read or a transaction is about to change them. */
  createSnapshot<Row>(statement: SqlStatement): Snapshot<Row> {
    let rows: Promise<Row[]> | undefined;
    const snapshot: Snapshot<Row> = {
      readRows: () => {
        snapshot.release();
        rows ??= this.queryRows<Row>(statement);
        return rows;
      },
      release: () => this.pendingSnapshotReads.delete(snapshot.readRows),
    };
    this.pendingSnapshotReads.add(snapshot.readRows);
    return snapshot;
  }

  /** Applies all of `statements` or none of them. */
  runStatements(...statements: SqlStatement[]): Promise<void> {
    return this.runTransaction(async () => {
      for (const { text, parameters } of statements) {
        await this.connection.runStatement(text, parameters);
      }
    });
  }

  /** Applies all statements in `script` or none of them. */
  runScript(script: string): Promise<void> {
    return this.runTransaction(() => this.connection.executeScript(script));
  }

  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private async runTransaction(operation: () => Promise<void>): Promise<void> {
    // These queue before the transaction. A failure reaches the snapshot's own reader.
    this.pendingSnapshotReads.forEach((readRows) => void ignoreFailure(readRows()));
    await this.runExclusively(async () => {
      await this.connection.executeScript('BEGIN');
      try {
        await operation();
        await this.connection.executeScript('COMMIT');
      } catch (error) {
        // On a full disk SQLite may have rolled back already, and then ROLLBACK itself fails.
        await ignoreFailure(this.connection.executeScript('ROLLBACK'));
        throw error;
      }
    });
    this.changeListeners.forEach((listener) => listener());
  }
}
