import type { SqlConnection, SqlValue } from './connection';
import type { ProgressListener } from '../../utils/backup/progressListener';

const WRITE_BATCH_SIZE = 2000;

/** SQLite stores a `boolean` column as 0 or 1 and a `json` column as text. */
type ColumnType = 'scalar' | 'boolean' | 'json';

/** Maps a table's columns to the fields of `Row`. Names come from the source, never from input. */
export type Table<Row> = { name: string; columns: Record<keyof Row, ColumnType> };

type RowFields = Record<string, unknown>;

/** `clause` follows FROM. Its values must be `?` placeholders, bound from `parameters`. */
export async function selectRows<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const columns = Object.entries(table.columns);
  const rows = await connection.getAllAsync<RowFields>(
    `SELECT ${Object.keys(table.columns).join(', ')} FROM ${table.name} ${clause}`,
    parameters,
  );
  for (const row of rows) {
    for (const [columnName, columnType] of columns) {
      if (columnType === 'boolean') row[columnName] = row[columnName] === 1;
      if (columnType === 'json') row[columnName] = JSON.parse(String(row[columnName]));
    }
  }
  return rows as Row[];
}

/** Binds the rows as one JSON array, so that any number of them shares one prepared statement. */
export async function upsertRows<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const columnNames = Object.keys(table.columns);
  const extractions = columnNames.map((_, columnIndex) => `value ->> ${columnIndex}`);
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table.name} (${columnNames.join(', ')})
     SELECT ${extractions.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columnNames.map((columnName) => row[columnName])))],
  );
}

/** For a table that holds at most one row. */
export async function selectSingletonRow<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
): Promise<Row | null> {
  const [row] = await selectRows(connection, table);
  return row ?? null;
}

/** For a table that holds at most one row, with id 1. A null `row` deletes it. */
export async function replaceSingletonRow<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
  row: Row | null,
): Promise<void> {
  if (row === null) {
    await deleteAllRows(connection, table);
    return;
  }
  const columns = { id: 'scalar', ...table.columns } as const;
  await upsertRows<RowFields>(connection, { name: table.name, columns }, [{ id: 1, ...row }]);
}

export async function replaceAllRows<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteAllRows(connection, table);
  for (let startIndex = 0; startIndex < rows.length; startIndex += WRITE_BATCH_SIZE) {
    await upsertRows(connection, table, rows.slice(startIndex, startIndex + WRITE_BATCH_SIZE));
    onProgress?.(Math.min(1, (startIndex + WRITE_BATCH_SIZE) / rows.length));
  }
}

async function deleteAllRows(connection: SqlConnection, table: { name: string }): Promise<void> {
  await connection.execAsync(`DELETE FROM ${table.name}`);
}
