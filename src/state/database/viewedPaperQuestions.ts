import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';

const table: Table<{ questionId: string }> = {
  name: 'ViewedPaperQuestion',
  columns: { questionId: 'scalar' },
};

export async function selectViewedPaperQuestionIds(connection: SqlConnection): Promise<string[]> {
  const rows = await selectRows(connection, table, 'ORDER BY questionId');
  return rows.map((row) => row.questionId);
}

export function upsertViewedPaperQuestion(
  connection: SqlConnection,
  questionId: string,
): Promise<void> {
  return upsertRows(connection, table, [{ questionId }]);
}

export function replaceViewedPaperQuestions(
  connection: SqlConnection,
  questionIds: string[],
): Promise<void> {
  const rows = questionIds.map((questionId) => ({ questionId }));
  return replaceAllRows(connection, table, rows);
}
