import { createFixedContent } from './fixedContent';
import { TODAY } from './testData';
import { loadBank } from '../../src/state/bank';
import { createFreeBank } from '../../src/utils/content/bank';
import { indexByQuestionId } from '../../src/utils/study/questionMap';
import type { ReviewState } from '../../src/utils/study/reviewState';
import type { StudySnapshot } from '../../src/utils/study/studySource';

export const fullBank = loadBank(createFixedContent());

export const freeBank = createFreeBank(fullBank);

/** By default every chapter is unlocked and the day is TODAY. */
export function createStudySnapshot(
  reviewStates: ReviewState[] = [],
  overrides: Partial<StudySnapshot> = {},
): StudySnapshot {
  return {
    bank: fullBank,
    reviewStates: indexByQuestionId(reviewStates),
    today: TODAY,
    ...overrides,
  };
}
