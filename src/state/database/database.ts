import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrations';

/** Writes a change, and returns the function that publishes it, or null if nothing changed. */
export type Transaction = (connection: SqlConnection) => Promise<(() => void) | null>;

export interface Database {
  runReads<Result>(read: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Publishes after the commit and before the next task, so every task sees current stores. */
  runTransaction(transaction: Transaction): Promise<void>;
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.execAsync('PRAGMA journal_mode = WAL');

  // withTransactionAsync shares the connection: an overlapping query would join the transaction.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function commitAndPublish(transaction: Transaction): Promise<void> {
    let publishChange: Awaited<ReturnType<Transaction>> | undefined;
    await connection.withTransactionAsync(async () => {
      publishChange = await transaction(connection);
    });
    publishChange?.();
  }

  return {
    runReads: (read) => enqueueTask(() => read(connection)),
    runTransaction: (transaction) => enqueueTask(() => commitAndPublish(transaction)),
  };
}
