import type { SqlConnection, SqlValue } from './connection';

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
  const sql = `SELECT ${Object.keys(table.columns).join(', ')} FROM ${table.name} ${clause}`;
  const rows = await connection.getAllAsync<RowFields>(sql, parameters);
  for (const row of rows) {
    for (const [columnName, columnType] of columns) {
      row[columnName] = decodeValue(row[columnName], columnType);
    }
  }
  return rows as Row[];
}

/** Uses one statement. SQLite binds at most 32,766 values, so callers batch longer lists. */
export async function upsertRows<Row extends RowFields>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(table.columns);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table.name} (${Object.keys(table.columns).join(', ')})
     VALUES ${rows.map(() => rowPlaceholder).join(', ')}`,
    rows.flatMap((row) => columns.map(([name, type]) => encodeValue(row[name], type))),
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
  onProgress?: (ratio: number) => void,
): Promise<void> {
  const batchSize = 1000;
  await deleteAllRows(connection, table);
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    await upsertRows(connection, table, rows.slice(startIndex, startIndex + batchSize));
    onProgress?.(Math.min(1, (startIndex + batchSize) / rows.length));
  }
}

async function deleteAllRows(connection: SqlConnection, table: { name: string }): Promise<void> {
  await connection.execAsync(`DELETE FROM ${table.name}`);
}

function encodeValue(value: unknown, columnType: ColumnType): SqlValue {
  return columnType === 'json' ? JSON.stringify(value) : (value as SqlValue);
}

function decodeValue(value: unknown, columnType: ColumnType): unknown {
  if (columnType === 'json') return JSON.parse(String(value));
  return columnType === 'boolean' ? value === 1 : value;
}
