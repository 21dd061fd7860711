import { commitChange } from './commitChange';
import { writeAnswers } from './writeAnswers';
import { createAnswer } from '../../utils/answer';
import { findQuestions } from '../../utils/bank';
import { getBookmarkedIds } from '../../utils/bookmark';
import {
  appendAnswer,
  getMissedIds,
  getQueue,
  restrictSetToBank,
  type StudySet,
} from '../../utils/studySet';
import {
  ANSWER_MODE_BY_SOURCE_TYPE,
  selectQuestionIds,
  type StudySource,
} from '../../utils/studySource';
import { replaceStudySet } from '../database/studySet';
import { getStudySnapshot } from '../selectors';
import type { Stores } from '../stores';

/** Replaces the unfinished set. Resolves to false if `source` is empty or the write failed. */
export function startStudySet(stores: Stores, source: StudySource): Promise<boolean> {
  const { clock, random } = stores.services;
  const now = clock.getNow();
  const bookmarkedIds = getBookmarkedIds(stores.bookmarks.getState().bookmarks);
  const questionIds = selectQuestionIds(
    source,
    getStudySnapshot(stores, now),
    bookmarkedIds,
    random,
  );
  return saveNewSet(stores, { source, questionIds, answers: [] }, now);
}

export function startRetrySet(stores: Stores, finishedSet: StudySet): Promise<boolean> {
  const retrySet = {
    source: finishedSet.source,
    questionIds: getMissedIds(finishedSet),
    answers: [],
  };
  return saveNewSet(stores, retrySet, stores.services.clock.getNow());
}

/** Does nothing unless `queueIndex` is the next unanswered question, so a second tap is ignored. */
export async function recordAnswer(
  stores: Stores,
  queueIndex: number,
  chosenIndex: number,
): Promise<void> {
  const now = stores.services.clock.getNow();
  await commitChange(stores, async (connection) => {
    const { studySet } = stores.studySet.getState();
    if (studySet?.answers.length !== queueIndex) return null;
    const { bank, reviewStates, today } = getStudySnapshot(stores, now);
    const question = findQuestions(bank, getQueue(studySet))[queueIndex];
    if (!question) return null;

    const mode = ANSWER_MODE_BY_SOURCE_TYPE[studySet.source.type];
    const answer = createAnswer(question, chosenIndex, mode, now);
    const nextSet = appendAnswer(studySet, {
      questionId: question.id,
      chosenIndex,
      isCorrect: answer.correct,
      isFirstAttempt: !reviewStates.has(question.id),
    });
    const progress = await writeAnswers(connection, stores.progress.getState(), [answer], today);
    await replaceStudySet(connection, nextSet);

    return () => {
      stores.progress.setState(progress);
      stores.studySet.setState({ studySet: nextSet });
    };
  });
}

async function saveNewSet(stores: Stores, newSet: StudySet, now: Date): Promise<boolean> {
  let isStarted = false;
  await commitChange(stores, async (connection) => {
    // A relock may have been committed since the questions were selected.
    const studySet = restrictSetToBank(newSet, getStudySnapshot(stores, now).bank);
    if (studySet.questionIds.length === 0) return null;
    await replaceStudySet(connection, studySet);
    return () => {
      stores.studySet.setState({ studySet });
      isStarted = true;
    };
  });
  return isStarted;
}
