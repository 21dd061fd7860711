import { getReviewableQuestions } from '../content/bank';
import { addLocalDays, listLocalDays, parseLocalDay, type LocalDay } from '../localDay';
import { findReviewStates, getDueCount } from '../study/reviewState';
import type { StudySnapshot } from '../study/studySource';

export const CALENDAR_WEEK_COUNT = 16;
export const DAYS_PER_WEEK = 7;

export type DailyCount = { localDay: LocalDay; count: number };

/** Counts the reviews that fall due on each of the next seven days. Today includes overdue ones. */
export function calculateReviewForecast({
  bank,
  reviewStates,
  today,
}: StudySnapshot): DailyCount[] {
  const states = findReviewStates(getReviewableQuestions(bank), reviewStates);
  return listLocalDays(today, DAYS_PER_WEEK).map((localDay) => ({
    localDay,
    count:
      localDay === today
        ? getDueCount(states, today)
        : states.filter((state) => state.dueDate === localDay).length,
  }));
}

/** Lists the answers per day, from a Sunday through `today`. */
export function listCalendarDays(
  answerCountsByDay: ReadonlyMap<LocalDay, number>,
  today: LocalDay,
): DailyCount[] {
  const pastDayCount = (CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK + parseLocalDay(today).getDay();
  return listLocalDays(addLocalDays(today, -pastDayCount), pastDayCount + 1).map((localDay) => ({
    localDay,
    count: answerCountsByDay.get(localDay) ?? 0,
  }));
}

/** Lists the first day of each month among `calendarDays`, with the column of its week. */
export function listMonthStarts(
  calendarDays: readonly DailyCount[],
): { localDay: LocalDay; weekIndex: number }[] {
  return calendarDays.flatMap(({ localDay }, dayIndex) =>
    localDay.endsWith('-01') ? { localDay, weekIndex: Math.floor(dayIndex / DAYS_PER_WEEK) } : [],
  );
}
