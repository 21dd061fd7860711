import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Gregorian `YYYY-MM-DD` date in the device's time zone. String order is date order. */
export type LocalDay = string;

export function getLocalDay(date: Date): LocalDay {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the first instant of `localDay`. */
export function parseLocalDay(localDay: LocalDay): Date {
  return parseISO(localDay);
}

export function addLocalDays(localDay: LocalDay, dayCount: number): LocalDay {
  return getLocalDay(addDays(parseLocalDay(localDay), dayCount));
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: LocalDay, endDay: LocalDay): number {
  return differenceInCalendarDays(parseLocalDay(endDay), parseLocalDay(startDay));
}

export function listLocalDays(startDay: LocalDay, dayCount: number): LocalDay[] {
  return Array.from({ length: dayCount }, (_, offset) => addLocalDays(startDay, offset));
}

export function getMsUntilMidnight(now: Date): number {
  return parseLocalDay(addLocalDays(getLocalDay(now), 1)).getTime() - now.getTime();
}
