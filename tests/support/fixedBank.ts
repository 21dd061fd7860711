import { createFixedContent } from './fixedContent';
import { createHistory, TODAY } from './testData';
import { loadBank } from '../../src/state/bank';
import { createFreeBank, restrictBankToPapers } from '../../src/utils/content/bank';
import { indexByQuestionId } from '../../src/utils/study/questionMap';
import type { ReviewState } from '../../src/utils/study/reviewState';
import type { StudySnapshot } from '../../src/utils/study/studySource';

export const bankWithPapers = loadBank(createFixedContent());

/** The bank of an owner who has submitted no paper. */
export const fullBank = restrictBankToPapers(bankWithPapers, []);

export const freeBank = createFreeBank(fullBank);

/** By default every chapter is unlocked, each seen question is known, and the day is TODAY. */
export function createStudySnapshot(
  reviewStates: ReviewState[] = [],
  overrides: Partial<StudySnapshot> = {},
): StudySnapshot {
  return {
    bank: fullBank,
    reviewStates: indexByQuestionId(reviewStates),
    histories: indexByQuestionId(reviewStates.map(({ questionId }) => createHistory(questionId))),
    today: TODAY,
    ...overrides,
  };
}
