import type { LocalDay } from '../../utils/localDay';
import type { Answer } from '../../utils/study/answer';
import { indexByQuestionId } from '../../utils/study/questionMap';
import { calculateReviewState } from '../../utils/study/reviewState';
import { calculateStreak } from '../../utils/study/streak';
import { insertAnswers, selectAnsweredIds } from '../database/answerLog';
import type { SqlConnection } from '../database/connection';
import { upsertReviewStates } from '../database/reviewStates';
import { replaceStreak } from '../database/streak';
import type { StudyState } from '../studyState';

type Progress = StudyState['progress'];

/**
 * The one answer path, for a study set and a mock exam. Runs inside the caller's transaction and
 * returns the progress to publish. `answers` are to distinct questions, all on `today`.
 */
export async function writeAnswers(
  connection: SqlConnection,
  progress: Progress,
  answers: Answer[],
  today: LocalDay,
): Promise<Progress> {
  if (answers.length === 0) return progress;

  const questionIds = answers.map((answer) => answer.questionId);
  const answeredTodayIds = await selectAnsweredIds(connection, questionIds, today);
  const changedStates = answers.map((answer) => {
    const previousState = progress.reviewStates.get(answer.questionId);
    return calculateReviewState(previousState, answer, !answeredTodayIds.has(answer.questionId));
  });
  const streak = calculateStreak(progress.streak, today);

  await insertAnswers(connection, answers);
  await upsertReviewStates(connection, changedStates);
  if (streak !== progress.streak) await replaceStreak(connection, streak);

  const todayAnswerCount = (progress.answerCountsByDay.get(today) ?? 0) + answers.length;
  return {
    reviewStates: new Map([...progress.reviewStates, ...indexByQuestionId(changedStates)]),
    streak,
    answerCountsByDay: new Map(progress.answerCountsByDay).set(today, todayAnswerCount),
  };
}
