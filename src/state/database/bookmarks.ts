import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';
import type { Bookmark } from '../../utils/study/bookmark';

const table: Table<Bookmark> = {
  name: 'Bookmark',
  columns: { questionId: 'scalar', createdAt: 'scalar' },
};

export function selectBookmarks(connection: SqlConnection): Promise<Bookmark[]> {
  return selectRows(connection, table, 'ORDER BY questionId');
}

export function upsertBookmarks(connection: SqlConnection, bookmarks: Bookmark[]): Promise<void> {
  return upsertRows(connection, table, bookmarks);
}

export async function deleteBookmark(connection: SqlConnection, questionId: string): Promise<void> {
  await connection.runAsync('DELETE FROM Bookmark WHERE questionId = ?', [questionId]);
}

export function replaceBookmarks(connection: SqlConnection, bookmarks: Bookmark[]): Promise<void> {
  return replaceAllRows(connection, table, bookmarks);
}
