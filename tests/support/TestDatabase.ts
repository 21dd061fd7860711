import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import type { SqlConnection } from '../../src/state/database/connection';

const sqlJsLoaded = initSqlJs();

/** Pass `fileBytes` to open an existing database file. */
export async function createTestDatabase(fileBytes?: Uint8Array) {
  const sqlJs = await sqlJsLoaded;
  return new TestDatabase(new sqlJs.Database(fileBytes));
}

/** A real SQLite database that outlives the app, as the file on a phone does. */
export class TestDatabase {
  /** Every statement that the app has sent, BEGIN and COMMIT included. */
  statements: string[] = [];
  /** A statement for which this returns true throws instead of running. */
  shouldFail: (sql: string) => boolean = () => false;

  private connectionId = 0;

  constructor(readonly sqlite: Database) {}

  selectRows<Row = Record<string, SqlValue>>(sql: string, parameters: unknown[] = []) {
    const statement = this.sqlite.prepare(sql, parameters as SqlValue[]);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  getRows(tableName: string) {
    return this.selectRows(`SELECT * FROM ${tableName} ORDER BY 1`);
  }

  /** Returns every row of every table, by table name. */
  dumpTables() {
    const tables = this.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    return Object.fromEntries(tables.map(({ name }) => [name, this.getRows(name)]));
  }

  /** As when the process is killed: an open transaction is lost, and later calls never return. */
  killConnection() {
    this.connectionId += 1;
    this.sqlite.exec('SAVEPOINT Killed; ROLLBACK');
  }

  openConnection(): SqlConnection {
    const { connectionId } = this;
    const runStatement = async <Result>(sql: string, execute: () => Result) => {
      if (connectionId !== this.connectionId) return new Promise<never>(() => {});
      this.statements.push(sql);
      if (this.shouldFail(sql)) throw new Error(`Injected fault: ${sql.trim().slice(0, 60)}`);
      return execute();
    };
    const execAsync = (sql: string) => runStatement(sql, () => void this.sqlite.exec(sql));
    const getAllAsync = <Row>(sql: string, parameters: unknown[]) =>
      runStatement(sql, () => this.selectRows<Row>(sql, parameters));

    return {
      execAsync,
      getAllAsync,
      runAsync: getAllAsync,
      closeAsync: async () => {},
      async withTransactionAsync(task) {
        try {
          await execAsync('BEGIN');
          await task();
          await execAsync('COMMIT');
        } catch (error) {
          await execAsync('ROLLBACK');
          throw error;
        }
      },
    };
  }
}
