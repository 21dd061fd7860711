import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDay } from '../localDay';
import { convertToPercent, sumNumbers } from '../math';
import { findReviewStates, type ReviewState } from '../study/reviewState';
import type { StudySnapshot } from '../study/studySource';

export const MIN_SEEN_QUESTION_COUNT = 50;
const GUESS_PROBABILITY = 0.25;
/** Recall above a guess halves after this many review intervals. */
const HALF_LIFE_INTERVAL_COUNT = 14;
const MARGIN_PERCENT = 10;

export type Readiness =
  | { status: 'insufficientData'; remainingCount: number }
  | { status: 'estimated'; percent: number; lowPercent: number; highPercent: number };

/** Estimates the score on all `bankSize` questions. Those of locked chapters count as unseen. */
export function calculateReadiness(
  { bank, reviewStates, today }: StudySnapshot,
  bankSize: number,
): Readiness {
  const states = findReviewStates(bank.questions, reviewStates);
  if (states.length < MIN_SEEN_QUESTION_COUNT) {
    return { status: 'insufficientData', remainingCount: MIN_SEEN_QUESTION_COUNT - states.length };
  }
  const todayDate = parseLocalDay(today);
  const seenScore = sumNumbers(states.map((state) => estimateSeenProbability(state, todayDate)));
  const unseenScore = (bankSize - states.length) * estimateUnseenProbability(states);
  const percent = convertToPercent((seenScore + unseenScore) / bankSize);
  return {
    status: 'estimated',
    percent,
    lowPercent: Math.max(0, percent - MARGIN_PERCENT),
    highPercent: Math.min(100, percent + MARGIN_PERCENT),
  };
}

function estimateSeenProbability(state: ReviewState, todayDate: Date): number {
  if (state.repetitions === 0) return GUESS_PROBABILITY;
  const daysSinceAnswer = Math.max(0, differenceInCalendarDays(todayDate, state.lastAnsweredAt));
  const halfLifeDays = HALF_LIFE_INTERVAL_COUNT * state.intervalDays;
  return GUESS_PROBABILITY + (1 - GUESS_PROBABILITY) / (1 + daysSinceAnswer / halfLifeDays);
}

function estimateUnseenProbability(states: readonly ReviewState[]): number {
  const firstAttemptCorrectCount = states.filter((state) => state.isFirstAttemptCorrect).length;
  return Math.max(GUESS_PROBABILITY, (firstAttemptCorrectCount + 1) / (states.length + 2));
}
