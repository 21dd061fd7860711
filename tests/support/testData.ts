import type { Bookmark } from '../../src/utils/study/bookmark';
import type { Memo } from '../../src/utils/study/memo';
import type { QuestionHistory } from '../../src/utils/study/questionHistory';
import type { ReviewState } from '../../src/utils/study/reviewState';

export const YESTERDAY = '2027-10-09';
/** A Sunday. */
export const TODAY = '2027-10-10';
export const TOMORROW = '2027-10-11';

/** By default a question answered correctly once, YESTERDAY, and due TODAY. */
export function createReviewState(
  questionId: string,
  overrides: Partial<ReviewState> = {},
): ReviewState {
  return {
    questionId,
    easiness: 2.5,
    repetitions: 1,
    intervalDays: 1,
    dueDate: TODAY,
    lastAnsweredAt: new Date(`${YESTERDAY}T12:00`).toISOString(),
    timesCorrect: 1,
    timesWrong: 0,
    isFirstAttemptCorrect: true,
    firstAnsweredDay: YESTERDAY,
    ...overrides,
  };
}

/** By default the history of createReviewState's question. */
export function createHistory(
  questionId: string,
  overrides: Partial<QuestionHistory> = {},
): QuestionHistory {
  return {
    questionId,
    lastAnsweredDay: YESTERDAY,
    isLastAnswerCorrect: true,
    studiedDayCount: 1,
    remainingCorrectDayCount: 0,
    ...overrides,
  };
}

/** Each bookmark is one minute older than the one before it. */
export function createBookmarks(questionIds: string[]): Bookmark[] {
  return questionIds.map((questionId, index) => ({
    questionId,
    createdAt: new Date(Date.UTC(2027, 9, 9, 3, -index)).toISOString(),
  }));
}

export function createMemo(questionId: string, text: string): Memo {
  return { questionId, text, updatedAt: '2027-10-09T03:00:00.000Z' };
}
