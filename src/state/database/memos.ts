import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';
import type { Memo } from '../../utils/study/memo';

const table: Table<Memo> = {
  name: 'Memo',
  columns: { questionId: 'scalar', text: 'scalar', updatedAt: 'scalar' },
};

export function selectMemos(connection: SqlConnection): Promise<Memo[]> {
  return selectRows(connection, table, 'ORDER BY questionId');
}

export function upsertMemo(connection: SqlConnection, memo: Memo): Promise<void> {
  return upsertRows(connection, table, [memo]);
}

export async function deleteMemo(connection: SqlConnection, questionId: string): Promise<void> {
  await connection.runAsync('DELETE FROM Memo WHERE questionId = ?', [questionId]);
}

export function replaceMemos(connection: SqlConnection, memos: Memo[]): Promise<void> {
  return replaceAllRows(connection, table, memos);
}
