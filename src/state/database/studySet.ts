import type { SqlConnection } from './connection';
import { replaceSingletonRow, selectSingletonRow, type Table } from './table';
import type { StudySet } from '../../utils/study/studySet';

const table: Table<StudySet> = {
  name: 'StudySet',
  columns: {
    source: 'json',
    isRetry: 'boolean',
    questionIds: 'json',
    answers: 'json',
    isFeedbackOpen: 'boolean',
    choiceOrder: 'json',
  },
};

export function selectStudySet(connection: SqlConnection): Promise<StudySet | null> {
  return selectSingletonRow(connection, table);
}

export function replaceStudySet(
  connection: SqlConnection,
  studySet: StudySet | null,
): Promise<void> {
  return replaceSingletonRow(connection, table, studySet);
}
