import type { SqlConnection } from './connection';
import { replaceSingletonRow, selectSingletonRow, type Table } from './table';
import type { MockExam } from '../../utils/exam/mockExam';

const table: Table<MockExam & { elapsedMs: number }> = {
  name: 'MockExam',
  columns: {
    type: 'scalar',
    paperId: 'scalar',
    items: 'json',
    currentIndex: 'scalar',
    previouslyViewedCount: 'scalar',
    elapsedMs: 'scalar',
  },
};

export async function selectMockExam(
  connection: SqlConnection,
): Promise<{ exam: MockExam | null; elapsedMs: number }> {
  const row = await selectSingletonRow(connection, table);
  if (!row) return { exam: null, elapsedMs: 0 };
  const { elapsedMs, ...exam } = row;
  return { exam, elapsedMs };
}

export function replaceMockExam(
  connection: SqlConnection,
  exam: MockExam | null,
  elapsedMs = 0,
): Promise<void> {
  return replaceSingletonRow(connection, table, exam && { ...exam, elapsedMs });
}

export async function updateElapsedTime(
  connection: SqlConnection,
  elapsedMs: number,
): Promise<void> {
  await connection.runAsync('UPDATE MockExam SET elapsedMs = ?', [elapsedMs]);
}
