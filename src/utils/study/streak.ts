import { countDaysBetween, type LocalDay } from '../localDay';

export type Streak = { current: number; longest: number; lastStudyDay: LocalDay };

/** Time zones differ by at most two calendar days. A larger step back is a corrected clock. */
const MAX_TIME_ZONE_DIFFERENCE_DAYS = 2;

/** Returns the streak after an answer on `today`. `streak` is null before the first answer. */
export function calculateStreak(streak: Streak | null, today: LocalDay): Streak {
  if (!streak) {
    return { current: 1, longest: 1, lastStudyDay: today };
  }
  const elapsedDays = countDaysBetween(streak.lastStudyDay, today);
  if (elapsedDays < -MAX_TIME_ZONE_DIFFERENCE_DAYS) {
    return { ...streak, lastStudyDay: today };
  }
  if (elapsedDays <= 0) {
    return streak;
  }
  const current = elapsedDays === 1 ? streak.current + 1 : 1;
  return { current, longest: Math.max(streak.longest, current), lastStudyDay: today };
}

/** Returns 0 once `lastStudyDay` is older than yesterday. */
export function getCurrentStreak(streak: Streak | null, today: LocalDay): number {
  return streak && countDaysBetween(streak.lastStudyDay, today) <= 1 ? streak.current : 0;
}
