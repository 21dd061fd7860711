import { bundledContent, loadBanks } from '../../src/state/bank';
import type { Bookmark } from '../../src/utils/bookmark';
import type { Language } from '../../src/utils/language';
import type { Memo } from '../../src/utils/memo';
import type { ReviewState } from '../../src/utils/reviewState';

export const YESTERDAY = '2027-10-09';
/** A Sunday. */
export const TODAY = '2027-10-10';
export const TOMORROW = '2027-10-11';

export const banks = loadBanks(bundledContent);

export function getQuestion(questionId: string, language: Language = 'en') {
  return banks[language].questionsById.get(questionId)!;
}

/** The first `count` ids of a chapter, in study order. */
export function listQuestionIds(chapterId: number, count: number) {
  return banks.en.questions
    .filter((question) => question.chapter === chapterId)
    .slice(0, count)
    .map((question) => question.id);
}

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
