import type { SqlConnection } from './connection';
import { MAX_TIME_ZONE_DIFFERENCE_DAYS } from '../../utils/localDay';
import {
  REQUIRED_CORRECT_DAY_COUNT,
  type QuestionHistory,
} from '../../utils/study/questionHistory';

type HistoryRow = Omit<QuestionHistory, 'isLastAnswerCorrect'> & { isLastAnswerCorrect: 0 | 1 };

/**
 * Every subquery is an index seek, so the cost does not grow with the log.
 *
 * When localDay decreases along the log by more than time zones explain, the clock was corrected,
 * and log order decides.
 */
const SELECT_HISTORIES_SQL = `
  WITH LastIds AS MATERIALIZED (
    SELECT
      value AS questionId,
      (SELECT max(id) FROM AnswerLog WHERE questionId = value AND correct = 0) AS lastMissId,
      (SELECT max(id) FROM AnswerLog WHERE questionId = value AND correct = 1) AS lastCorrectId
    FROM json_each(?)
  )
  SELECT
    LastIds.questionId,
    LastAnswer.localDay AS lastAnsweredDay,
    LastAnswer.correct AS isLastAnswerCorrect,
    -- Seeking min(localDay) for every question would read most pages of its index at launch.
    1 + julianday(LastAnswer.localDay) - julianday(iif(
      firstAnsweredDay <= LastAnswer.localDay,
      firstAnsweredDay,
      (SELECT min(localDay) FROM AnswerLog WHERE questionId = LastIds.questionId)
    )) AS studiedDayCount,
    iif(lastMissId IS NULL, 0, ${REQUIRED_CORRECT_DAY_COUNT} - (
      SELECT count(*) FROM (
        SELECT DISTINCT localDay FROM AnswerLog INDEXED BY AnswerLogByOutcome
        WHERE questionId = LastIds.questionId AND correct = 1 AND id > lastMissId
          AND (localDay > LastMiss.localDay
            OR localDay < date(LastMiss.localDay, '-${MAX_TIME_ZONE_DIFFERENCE_DAYS} days'))
        LIMIT ${REQUIRED_CORRECT_DAY_COUNT}
      )
    )) AS remainingCorrectDayCount
  FROM LastIds
  JOIN AnswerLog AS LastAnswer
    ON LastAnswer.id = max(ifnull(lastMissId, 0), ifnull(lastCorrectId, 0))
  LEFT JOIN AnswerLog AS LastMiss ON LastMiss.id = lastMissId
  LEFT JOIN ReviewState ON ReviewState.questionId = LastIds.questionId`;

/** Leaves out each of `questionIds` that has no answer. */
export async function selectQuestionHistories(
  connection: SqlConnection,
  questionIds: string[],
): Promise<QuestionHistory[]> {
  const rows = await connection.getAllAsync<HistoryRow>(SELECT_HISTORIES_SQL, [
    JSON.stringify(questionIds),
  ]);
  return rows.map((row) => ({ ...row, isLastAnswerCorrect: row.isLastAnswerCorrect === 1 }));
}
