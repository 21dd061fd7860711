import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './connection';

const DATABASE_NAME = 'kamosu.db';

/** The main file is renamed last: SQLite deletes a WAL that it finds without its database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export async function archiveSqliteFiles(): Promise<void> {
  const archiveName = `damaged-${Date.now()}-${DATABASE_NAME}`;
  for (const suffix of FILE_SUFFIXES) {
    const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
    if (file.exists) file.rename(archiveName + suffix);
  }
}

/** Prepares each statement once. expo-sqlite's own runAsync makes three native calls per run. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  // When Android recreates the activity, collecting the old handle would close a shared connection.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runStatement<Result>(
    sql: string,
    execute: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await execute(statement);
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing a failed statement reports its error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    runAsync: (sql, parameters) =>
      runStatement(sql, (statement) => statement.executeAsync(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(parameters)).getAllAsync(),
      ),
    execAsync: (sql) => database.execAsync(sql),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    closeAsync: () => database.closeAsync(),
  };
}
