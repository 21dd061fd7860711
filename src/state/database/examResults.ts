import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';
import type { ExamResult } from '../../utils/exam/mockExam';

const table: Table<ExamResult> = {
  name: 'ExamResult',
  columns: {
    type: 'scalar',
    paperId: 'scalar',
    submittedAt: 'scalar',
    durationMs: 'scalar',
    items: 'json',
    flaggedQuestionIds: 'json',
    practicedCount: 'scalar',
  },
};

export function selectExamResults(connection: SqlConnection): Promise<ExamResult[]> {
  return selectRows(connection, table, 'ORDER BY id');
}

export function insertExamResult(connection: SqlConnection, result: ExamResult): Promise<void> {
  return upsertRows(connection, table, [result]);
}

export function replaceExamResults(
  connection: SqlConnection,
  results: ExamResult[],
): Promise<void> {
  return replaceAllRows(connection, table, results);
}
