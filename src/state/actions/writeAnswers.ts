import type { Bank } from '../../utils/content/bank';
import { getLocalDay } from '../../utils/localDay';
import type { Answer } from '../../utils/study/answer';
import { rebaseReviewState } from '../../utils/study/clockCorrection';
import { indexByQuestionId } from '../../utils/study/questionMap';
import {
  calculateReviewState,
  countSupersededAnswer,
  isSuperseded,
  shouldCreateReviewState,
  type ReviewState,
} from '../../utils/study/reviewState';
import { calculateStreak, reconcileStreak } from '../../utils/study/streak';
import { insertAnswers, insertSupersededAnswer, selectAnsweredIds } from '../database/answerLog';
import type { SqlConnection } from '../database/connection';
import { selectQuestionHistories } from '../database/questionHistories';
import { upsertReviewStates } from '../database/reviewStates';
import { replaceStreak } from '../database/streak';
import type { StudyState } from '../studyState';

type Progress = StudyState['progress'];

/**
 * The one answer path, for a study set and a mock exam. Runs inside the caller's transaction and
 * returns the progress to publish. `answers` are to distinct questions, on any days.
 */
export async function writeAnswers(
  connection: SqlConnection,
  progress: Progress,
  answers: Answer[],
  bank: Bank,
  now: Date,
): Promise<Progress> {
  if (answers.length === 0) return progress;

  const today = getLocalDay(now);
  const changedStates: ReviewState[] = [];
  const appendedAnswers: Answer[] = [];
  const answerCountsByDay = new Map(progress.answerCountsByDay);
  let { streak } = progress;
  for (const localDay of new Set(answers.map((answer) => answer.localDay).sort())) {
    const dayAnswers = answers.filter((answer) => answer.localDay === localDay);
    const questionIds = dayAnswers.map((answer) => answer.questionId);
    const answeredIds = await selectAnsweredIds(connection, questionIds, localDay);
    for (const answer of dayAnswers) {
      const storedState = progress.reviewStates.get(answer.questionId);
      const previousState = storedState && rebaseReviewState(storedState, today);
      if (previousState && isSuperseded(answer, previousState, now)) {
        changedStates.push(countSupersededAnswer(previousState, answer));
        await insertSupersededAnswer(connection, answer, now);
        continue;
      }
      appendedAnswers.push(answer);
      if (previousState || shouldCreateReviewState(answer, bank)) {
        const isFirstAnswerOfDay = !answeredIds.has(answer.questionId);
        changedStates.push(calculateReviewState(previousState, answer, isFirstAnswerOfDay));
      }
    }
    answerCountsByDay.set(localDay, (answerCountsByDay.get(localDay) ?? 0) + dayAnswers.length);
    streak = calculateStreak(streak, localDay);
  }
  const hasNewStudyDay = answerCountsByDay.size > progress.answerCountsByDay.size;
  if (hasNewStudyDay) streak = reconcileStreak({ streak, answerCountsByDay }, today);

  await insertAnswers(connection, appendedAnswers);
  await upsertReviewStates(connection, changedStates);
  if (streak !== progress.streak) await replaceStreak(connection, streak);
  const changedHistories = await selectQuestionHistories(
    connection,
    answers.map((answer) => answer.questionId),
  );

  return {
    reviewStates: new Map([...progress.reviewStates, ...indexByQuestionId(changedStates)]),
    histories: new Map([...progress.histories, ...indexByQuestionId(changedHistories)]),
    streak,
    answerCountsByDay,
  };
}
