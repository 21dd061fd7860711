import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Gregorian `YYYY-MM-DD` date in the device's time zone. String order is date order. */
export type LocalDay = string;

export const DAY_MS = 86_400_000;
/** Time zones differ by at most two calendar days. A larger step back is a corrected clock. */
export const MAX_TIME_ZONE_DIFFERENCE_DAYS = 2;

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
  // A date-only string parses as UTC, in which every day has the same length.
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}

export function listLocalDays(startDay: LocalDay, dayCount: number): LocalDay[] {
  return Array.from({ length: dayCount }, (_, offset) => addLocalDays(startDay, offset));
}

export function getMsUntilMidnight(now: Date): number {
  return parseLocalDay(addLocalDays(getLocalDay(now), 1)).getTime() - now.getTime();
}
