export type ReviewSchedule = { easiness: number; repetitions: number; intervalDays: number };

export const INITIAL_SCHEDULE: ReviewSchedule = { easiness: 2.5, repetitions: 0, intervalDays: 0 };
const MIN_EASINESS = 1.3;
/** Uncapped, 17 correct days in a row give a five-digit year. */
export const MAX_INTERVAL_DAYS = 36_500;

const CORRECT_GRADE = 4;
const WRONG_GRADE = 1;

export function calculateSchedule(
  previousSchedule: ReviewSchedule,
  isCorrect: boolean,
): ReviewSchedule {
  const grade = isCorrect ? CORRECT_GRADE : WRONG_GRADE;
  const easiness = calculateEasiness(previousSchedule.easiness, grade);
  if (!isCorrect) {
    return { easiness, repetitions: 0, intervalDays: 1 };
  }
  const repetitions = previousSchedule.repetitions + 1;
  const intervalDays = calculateIntervalDays(repetitions, previousSchedule.intervalDays, easiness);
  return { easiness, repetitions, intervalDays };
}

function calculateEasiness(previousEasiness: number, grade: number): number {
  const easiness = previousEasiness + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  // Rounding keeps floating-point error from accumulating across reviews.
  return Math.max(MIN_EASINESS, Number(easiness.toFixed(10)));
}

function calculateIntervalDays(
  repetitions: number,
  previousIntervalDays: number,
  easiness: number,
): number {
  if (repetitions === 1) return 1;
  if (repetitions === 2) return 6;
  return Math.min(MAX_INTERVAL_DAYS, Math.round(previousIntervalDays * easiness));
}
