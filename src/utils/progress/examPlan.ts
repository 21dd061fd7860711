import { countDaysBetween, type LocalDay } from '../localDay';
import { findReviewStates } from '../study/reviewState';
import type { StudySnapshot } from '../study/studySource';

/** The days before the exam that the plan keeps free of new questions. */
const FINAL_DAY_COUNT = 3;

export type ExamPlan =
  | { phase: 'unset' }
  | { phase: 'learning'; remainingDayCount: number; remainingNewCount: number }
  | { phase: 'finalDays'; remainingDayCount: number }
  | { phase: 'examDay' }
  | { phase: 'past' };

export function calculateExamPlan(examDate: LocalDay | null, snapshot: StudySnapshot): ExamPlan {
  if (!examDate) return { phase: 'unset' };
  const remainingDayCount = countDaysBetween(snapshot.today, examDate);
  if (remainingDayCount < 0) return { phase: 'past' };
  if (remainingDayCount === 0) return { phase: 'examDay' };
  if (remainingDayCount <= FINAL_DAY_COUNT) return { phase: 'finalDays', remainingDayCount };
  const remainingNewCount = countRemainingNewQuestions(
    snapshot,
    remainingDayCount - FINAL_DAY_COUNT,
  );
  return { phase: 'learning', remainingDayCount, remainingNewCount };
}

/** The daily target comes from the start of the day, so each new question lowers the result by 1. */
function countRemainingNewQuestions(
  { bank, reviewStates, today }: StudySnapshot,
  learningDayCount: number,
): number {
  const states = findReviewStates(bank.questions, reviewStates);
  const seenTodayCount = states.filter((state) => state.firstAnsweredDay === today).length;
  const unseenAtDayStartCount = bank.questions.length - states.length + seenTodayCount;
  const dailyTarget = Math.ceil(unseenAtDayStartCount / learningDayCount);
  return Math.max(0, dailyTarget - seenTodayCount);
}
