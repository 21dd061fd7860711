import type { QuestionHistory } from './questionHistory';
import { countQuestions, isDue, type QuestionCounts } from './reviewState';
import type { StudySnapshot } from './studySource';
import type { Question } from '../content/bank';
import { countDaysBetween } from '../localDay';

/** A question goes stale once it is unanswered for more than this multiple of studiedDayCount. */
const STALE_MULTIPLIER = 3;

export const MASTERY_STATUSES = ['known', 'weak', 'unseen'] as const;

export type MasteryStatus = (typeof MASTERY_STATUSES)[number];

export type MasteryCounts = QuestionCounts & Record<`${MasteryStatus}Count`, number>;

export function getMasteryStatus(
  questionId: string,
  { histories, reviewStates, today }: StudySnapshot,
): MasteryStatus {
  const history = histories.get(questionId);
  if (!history) return 'unseen';
  if (history.remainingCorrectDayCount > 0) return 'weak';
  // A paper question that was never missed has no review state, and never goes stale.
  const state = reviewStates.get(questionId);
  const isStale =
    state &&
    countDaysBetween(history.lastAnsweredDay, today) >= countDaysUntilStale(history) &&
    !isDue(state, today);
  return isStale ? 'weak' : 'known';
}

/** Counted from `lastAnsweredDay`. */
export function countDaysUntilStale({ studiedDayCount }: QuestionHistory): number {
  return STALE_MULTIPLIER * studiedDayCount + 1;
}

/** A paper question counts toward `dueCount` only. */
export function countMastery(
  questions: readonly Question[],
  snapshot: StudySnapshot,
): MasteryCounts {
  const countsByStatus = { known: 0, weak: 0, unseen: 0 };
  for (const { id, paperId } of questions) {
    if (!paperId) countsByStatus[getMasteryStatus(id, snapshot)] += 1;
  }
  return {
    ...countQuestions(questions, snapshot.reviewStates, snapshot.today),
    knownCount: countsByStatus.known,
    weakCount: countsByStatus.weak,
    unseenCount: countsByStatus.unseen,
  };
}
