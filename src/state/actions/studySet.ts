import { commitChange, type CommitResult } from './commitChange';
import { writeAnswers } from './writeAnswers';
import { createAnswer } from '../../utils/study/answer';
import { getBookmarkedIds } from '../../utils/study/bookmark';
import { appendAnswer, findQueuedQuestion } from '../../utils/study/studySet';
import {
  ANSWER_MODE_BY_SOURCE_TYPE,
  selectQuestionIds,
  type StudySnapshot,
  type StudySource,
} from '../../utils/study/studySource';
import { replaceStudySet } from '../database/studySet';
import { getStudySnapshot } from '../selectors';
import type { Stores } from '../stores';

/** Replaces the unfinished set. Changes nothing if `source` is empty. */
export function startStudySet(stores: Stores, source: StudySource): Promise<CommitResult> {
  const bookmarkedIds = getBookmarkedIds(stores.bookmarks.getState().bookmarks);
  return saveNewSet(stores, source, (snapshot) =>
    selectQuestionIds(source, snapshot, bookmarkedIds, stores.services.random),
  );
}

/** Starts a set of `missedIds` whose answers are logged in the mode of `source`. */
export function startRetrySet(
  stores: Stores,
  source: StudySource,
  missedIds: string[],
): Promise<CommitResult> {
  return saveNewSet(stores, source, ({ bank }) =>
    missedIds.filter((questionId) => bank.questionsById.has(questionId)),
  );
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
    const { bank, reviewStates } = getStudySnapshot(stores, now);
    const question = findQueuedQuestion(studySet, queueIndex, bank);
    if (!question) return null;

    const mode = ANSWER_MODE_BY_SOURCE_TYPE[studySet.source.type];
    const answer = createAnswer(question, chosenIndex, mode, now);
    const nextSet = appendAnswer(studySet, {
      questionId: question.id,
      chosenIndex,
      isCorrect: answer.correct,
      isFirstAttempt: !reviewStates.has(question.id),
    });
    const progress = await writeAnswers(
      connection,
      stores.progress.getState(),
      [answer],
      bank,
      now,
    );
    await replaceStudySet(connection, nextSet);

    return () => {
      stores.progress.setState(progress);
      stores.studySet.setState({ studySet: nextSet });
    };
  });
}

function saveNewSet(
  stores: Stores,
  source: StudySource,
  selectIds: (snapshot: StudySnapshot) => string[],
): Promise<CommitResult> {
  const now = stores.services.clock.getNow();
  return commitChange(stores, async (connection) => {
    const studySet = { source, questionIds: selectIds(getStudySnapshot(stores, now)), answers: [] };
    if (studySet.questionIds.length === 0) return null;
    await replaceStudySet(connection, studySet);
    return () => stores.studySet.setState({ studySet });
  });
}
