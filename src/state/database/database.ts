import type { SqlConnection } from './connection';
import { isCorruptionError } from './corruption';
import { migrateDatabase } from './migrations/migrateDatabase';

/** Writes a change, and returns the function that publishes it, or null if there is none. */
export type Transaction = (connection: SqlConnection) => Promise<(() => void) | null>;

export interface Database {
  runReads<Result>(read: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Publishes after the commit and before the next task, so every task sees current stores. */
  runTransaction(transaction: Transaction): Promise<'changed' | 'unchanged'>;
  /** Resolves once a task has found the file corrupt and the connection is closed. */
  waitForCorruption(): Promise<void>;
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  // A page cache of up to 16 MB shortens a large import.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000');

  let reportCorruption: () => void;
  const corruption = new Promise<void>((resolve) => (reportCorruption = resolve))
    .then(() => connection.closeAsync())
    .catch(console.error);

  // withTransactionAsync shares the connection: an overlapping query would join the transaction.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch((error: unknown) => {
      if (isCorruptionError(error)) reportCorruption();
    });
    return result;
  }

  async function runInTransaction<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    let result!: Result;
    await connection.withTransactionAsync(async () => {
      result = await task(connection);
    });
    return result;
  }

  return {
    // Reads use a transaction too: after a failed ROLLBACK they must not see uncommitted rows.
    runReads: (read) => enqueueTask(() => runInTransaction(read)),
    runTransaction: (transaction) =>
      enqueueTask(async () => {
        const publishChange = await runInTransaction(transaction);
        publishChange?.();
        return publishChange ? 'changed' : 'unchanged';
      }),
    waitForCorruption: () => corruption,
  };
}
