import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, upsertRows, type Table } from './table';
import type { ProgressListener } from '../../utils/backup/progressListener';
import type { LocalDay } from '../../utils/localDay';
import type { Answer } from '../../utils/study/answer';

const READ_BATCH_SIZE = 5000;

const table: Table<Answer> = {
  name: 'AnswerLog',
  columns: {
    questionId: 'scalar',
    chosenIndex: 'scalar',
    correct: 'boolean',
    answeredAt: 'scalar',
    localDay: 'scalar',
    mode: 'scalar',
  },
};

export function insertAnswers(connection: SqlConnection, answers: Answer[]): Promise<void> {
  return upsertRows(connection, table, answers);
}

/**
 * Logs `answer` before those that its question received between `answer` and `now`, so that each
 * question's rows stay in the order in which they were answered.
 */
export async function insertSupersededAnswer(
  connection: SqlConnection,
  answer: Answer,
  now: Date,
): Promise<void> {
  const clause = `WHERE questionId = ?1 AND id >= (
    SELECT min(id) FROM AnswerLog WHERE questionId = ?1 AND answeredAt > ?2 AND answeredAt <= ?3
  )`;
  const parameters = [answer.questionId, answer.answeredAt, now.toISOString()];
  const laterAnswers = await selectRows(connection, table, `${clause} ORDER BY id`, parameters);
  await connection.runAsync(`DELETE FROM AnswerLog ${clause}`, parameters);
  await insertAnswers(connection, [answer, ...laterAnswers]);
}

export function replaceAnswerLog(
  connection: SqlConnection,
  answers: Answer[],
  onProgress?: ProgressListener,
): Promise<void> {
  return replaceAllRows(connection, table, answers, onProgress);
}

/** Returns those of `questionIds` that have an answer on `localDay`. */
export async function selectAnsweredIds(
  connection: SqlConnection,
  questionIds: string[],
  localDay: LocalDay,
): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ questionId: string }>(
    `SELECT DISTINCT questionId FROM AnswerLog
     WHERE localDay = ? AND questionId IN (SELECT value FROM json_each(?))`,
    [localDay, JSON.stringify(questionIds)],
  );
  return new Set(rows.map((row) => row.questionId));
}

/** Reads the AnswerLogByDay index only. */
export async function selectAnswerCountsByDay(
  connection: SqlConnection,
): Promise<Map<LocalDay, number>> {
  const rows = await connection.getAllAsync<{ localDay: LocalDay; answerCount: number }>(
    'SELECT localDay, count(*) AS answerCount FROM AnswerLog GROUP BY localDay',
    [],
  );
  return new Map(rows.map((row) => [row.localDay, row.answerCount]));
}

/** For backups only: no screen loads the whole log. */
export async function selectAnswerLog(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<Answer[]> {
  const [lastRow] = await connection.getAllAsync<{ id: number }>(
    'SELECT id FROM AnswerLog ORDER BY id DESC LIMIT 1',
    [],
  );
  const lastId = lastRow?.id ?? 0;
  const batches: Answer[][] = [];
  for (let startId = 0; startId < lastId; startId += READ_BATCH_SIZE) {
    const endId = Math.min(lastId, startId + READ_BATCH_SIZE);
    const clause = 'WHERE id > ? AND id <= ? ORDER BY id';
    batches.push(await selectRows(connection, table, clause, [startId, endId]));
    onProgress?.(endId / lastId);
  }
  return batches.flat();
}
