import { countDaysUntilStale, getMasteryStatus } from './mastery';
import { isDue } from './reviewState';
import { getReviewSetIds, type StudySnapshot } from './studySource';
import { addLocalDays, type LocalDay } from '../localDay';

export type NextStep =
  | { type: 'weak'; remainingCorrectDayCount: number; isAnsweredToday: boolean }
  /** The question falls due, or goes stale, on `day`. */
  | { type: 'review' | 'stale'; day: LocalDay };

/** Returns undefined for a question with no review state. */
export function findNextStep(questionId: string, snapshot: StudySnapshot): NextStep | undefined {
  const { histories, reviewStates, today } = snapshot;
  const state = reviewStates.get(questionId);
  const history = histories.get(questionId);
  if (!state) return undefined;
  if (history && getMasteryStatus(questionId, snapshot) === 'weak') {
    return {
      type: 'weak',
      // One correct answer ends staleness.
      remainingCorrectDayCount: Math.max(1, history.remainingCorrectDayCount),
      isAnsweredToday: history.lastAnsweredDay === today,
    };
  }
  if (isDue(state, today)) return { type: 'review', day: today };
  const staleDay = history && addLocalDays(history.lastAnsweredDay, countDaysUntilStale(history));
  return staleDay && staleDay < state.dueDate
    ? { type: 'stale', day: staleDay }
    : { type: 'review', day: state.dueDate };
}

/** False if a miss was ungraded and kept its due date, or does not fit in the set. */
export function areInTomorrowsReviewSet(
  questionIds: readonly string[],
  snapshot: StudySnapshot,
): boolean {
  const reviewIds = getReviewSetIds({ ...snapshot, today: addLocalDays(snapshot.today, 1) });
  return questionIds.every((questionId) => reviewIds.includes(questionId));
}
