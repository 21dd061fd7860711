import type { ReviewState, ReviewStates } from './reviewState';
import {
  addLocalDays,
  MAX_TIME_ZONE_DIFFERENCE_DAYS,
  parseLocalDay,
  type LocalDay,
} from '../localDay';

/**
 * Makes each future-dated state due `today`. The result is never stored, since `today` may be the
 * date that is wrong.
 */
export function correctDueDates(reviewStates: ReviewStates, today: LocalDay): ReviewStates {
  const isFutureDated = createFutureDatedFilter(today);
  const correctedEntries = [...reviewStates.values()]
    .filter(isFutureDated)
    .map((state) => [state.questionId, { ...state, dueDate: today }] as const);
  return correctedEntries.length > 0
    ? new Map([...reviewStates, ...correctedEntries])
    : reviewStates;
}

/**
 * Restarts the interval of a future-dated `state` at `today`. Otherwise an ungraded answer would
 * replace its lastAnsweredAt and leave its due date in the future.
 */
export function rebaseReviewState(state: ReviewState, today: LocalDay): ReviewState {
  const isFutureDated = createFutureDatedFilter(today);
  return isFutureDated(state)
    ? { ...state, dueDate: addLocalDays(today, state.intervalDays) }
    : state;
}

/** An answer later than any time zone can explain was dated by a wrong clock. */
function createFutureDatedFilter(today: LocalDay): (state: ReviewState) => boolean {
  const thresholdMs = parseLocalDay(
    addLocalDays(today, MAX_TIME_ZONE_DIFFERENCE_DAYS + 1),
  ).getTime();
  return (state) => Date.parse(state.lastAnsweredAt) >= thresholdMs;
}
