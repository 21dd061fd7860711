import { commitChange, type CommitResult } from './commitChange';
import { writeAnswers } from './writeAnswers';
import { shuffleChoiceIndexes } from '../../utils/content/bank';
import { createAnswer } from '../../utils/study/answer';
import { getBookmarkedIds } from '../../utils/study/bookmark';
import { findChapterIdFinishedBy, findReachedStreakMilestone } from '../../utils/study/milestones';
import {
  appendAnswer,
  findQueuedQuestion,
  isQueueAnswered,
  type SetRequest,
  type StudySet,
} from '../../utils/study/studySet';
import { ANSWER_MODE_BY_SOURCE_TYPE, selectQuestionIds } from '../../utils/study/studySource';
import { replaceStudySet } from '../database/studySet';
import { getStudySnapshot } from '../selectors';
import type { Stores } from '../stores';

/**
 * Replaces the unfinished set, unless the new one would be empty. With `retryIds`, it is a retry of
 * those questions, logged in the mode of `source`.
 */
export function startStudySet(
  stores: Stores,
  { source, retryIds, maxQuestionCount }: SetRequest,
): Promise<CommitResult> {
  const { clock, random } = stores.services;
  const now = clock.getNow();
  return commitChange(stores, async (connection) => {
    const snapshot = getStudySnapshot(stores, now);
    const bookmarkedIds = getBookmarkedIds(stores.bookmarks.getState().bookmarks);
    const questionIds =
      retryIds?.filter((questionId) => snapshot.bank.questionsById.has(questionId)) ??
      selectQuestionIds(source, snapshot, bookmarkedIds, random).slice(0, maxQuestionCount);
    if (questionIds.length === 0) return null;

    const studySet: StudySet = {
      source,
      isRetry: retryIds !== undefined,
      questionIds,
      answers: [],
      isFeedbackOpen: false,
      choiceOrder: shuffleChoiceIndexes(random),
    };
    await replaceStudySet(connection, studySet);
    return () => stores.studySet.setState({ studySet });
  });
}

/** Does nothing unless `queueIndex` is the next unanswered question, so a second tap is ignored. */
export async function recordAnswer(
  stores: Stores,
  queueIndex: number,
  chosenIndex: number | null,
): Promise<void> {
  const now = stores.services.clock.getNow();
  await commitChange(stores, async (connection) => {
    const { studySet } = stores.studySet.getState();
    if (studySet?.answers.length !== queueIndex) return null;
    const snapshot = getStudySnapshot(stores, now);
    const { bank, reviewStates, today } = snapshot;
    const question = findQueuedQuestion(studySet, queueIndex, bank);
    if (!question) return null;

    const mode = ANSWER_MODE_BY_SOURCE_TYPE[studySet.source.type];
    const answer = createAnswer(question, chosenIndex, mode, now);
    const previousProgress = stores.progress.getState();
    const progress = await writeAnswers(connection, previousProgress, [answer], bank, now);
    const nextSet = appendAnswer(studySet, {
      questionId: question.id,
      chosenIndex,
      isCorrect: answer.correct,
      isFirstAttempt: !reviewStates.has(question.id),
      finishedChapterId: findChapterIdFinishedBy(question, snapshot),
      streakMilestone: findReachedStreakMilestone(previousProgress, progress, today),
    });
    await replaceStudySet(connection, nextSet);

    return () => {
      stores.progress.setState(progress);
      stores.studySet.setState({ studySet: nextSet });
    };
  });
}

/** Moves to the next question, or finishes the set. Does nothing if `studySet` is out of date. */
export async function closeFeedback(stores: Stores, studySet: StudySet): Promise<void> {
  await commitChange(stores, async (connection) => {
    if (stores.studySet.getState().studySet !== studySet) return null;
    const choiceOrder = isQueueAnswered(studySet)
      ? studySet.choiceOrder
      : shuffleChoiceIndexes(stores.services.random);
    const nextSet = { ...studySet, isFeedbackOpen: false, choiceOrder };
    await replaceStudySet(connection, nextSet);
    return () => stores.studySet.setState({ studySet: nextSet });
  });
}
