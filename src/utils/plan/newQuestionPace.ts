import type { Question } from '../content/bank';
import { findReviewStates } from '../study/reviewState';
import { NEW_SET_SIZE, type StudySnapshot } from '../study/studySource';

/** The days before the exam that the plan keeps free of new questions, if the pace allows. */
export const FINAL_DAY_COUNT = 3;
/** Rather than exceed this daily count, the plan uses the final days too. */
export const MAX_REGULAR_DAILY_COUNT = 50;

type NewQuestionPace = {
  /** What covers the unseen questions in time. 0 without an exam date. */
  requiredDailyCount: number;
  /** The plan's target, which is at least one set. */
  dailyCount: number;
  seenTodayCount: number;
};

/** The daily counts come from the start of the day, so today's answers do not change them. */
export function calculateNewQuestionPace(
  questions: readonly Question[],
  { reviewStates, today }: StudySnapshot,
  remainingDayCount: number | null,
): NewQuestionPace {
  const states = findReviewStates(questions, reviewStates);
  const seenTodayCount = states.filter((state) => state.firstAnsweredDay === today).length;
  const unseenCount = questions.length - states.length + seenTodayCount;
  const requiredDailyCount = calculateRequiredDailyCount(unseenCount, remainingDayCount);
  const dailyCount = Math.max(requiredDailyCount, Math.min(unseenCount, NEW_SET_SIZE));
  return { requiredDailyCount, dailyCount, seenTodayCount };
}

function calculateRequiredDailyCount(
  unseenCount: number,
  remainingDayCount: number | null,
): number {
  if (remainingDayCount === null) return 0;
  const regularCount = Math.ceil(unseenCount / Math.max(1, remainingDayCount - FINAL_DAY_COUNT));
  const minimumCount = Math.ceil(unseenCount / remainingDayCount);
  return Math.max(minimumCount, Math.min(regularCount, MAX_REGULAR_DAILY_COUNT));
}
