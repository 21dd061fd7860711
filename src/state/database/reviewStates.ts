import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';
import type { ReviewState } from '../../utils/study/reviewState';

const table: Table<ReviewState> = {
  name: 'ReviewState',
  columns: {
    questionId: 'scalar',
    easiness: 'scalar',
    repetitions: 'scalar',
    intervalDays: 'scalar',
    dueDate: 'scalar',
    lastAnsweredAt: 'scalar',
    timesCorrect: 'scalar',
    timesWrong: 'scalar',
    isFirstAttemptCorrect: 'boolean',
    firstAnsweredDay: 'scalar',
  },
};

export function selectReviewStates(connection: SqlConnection): Promise<ReviewState[]> {
  return selectRows(connection, table, 'ORDER BY questionId');
}

export function upsertReviewStates(
  connection: SqlConnection,
  states: ReviewState[],
): Promise<void> {
  return upsertRows(connection, table, states);
}

export function replaceReviewStates(
  connection: SqlConnection,
  states: ReviewState[],
): Promise<void> {
  return replaceAllRows(connection, table, states);
}
