// Part of a released format. Without a JIT, a predicate is several times faster than a valibot pipe.

import { isExists } from 'date-fns/isExists';
import { ISO_DATE_REGEX, ISO_TIMESTAMP_REGEX } from 'valibot';

const QUESTION_ID_REGEX = /^[\w.-]{1,64}$/;
const SHORTEST_MONTH_LENGTH = 28;
/** The output of toISOString for days 1 to 28. A match is valid with no further check. */
const COMMON_TIMESTAMP_REGEX =
  /^\d\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

export function isQuestionId(value: unknown): value is string {
  return typeof value === 'string' && QUESTION_ID_REGEX.test(value);
}

export function isCount(value: unknown): value is number {
  return typeof value === 'number' && Number.isSafeInteger(value) && value >= 0;
}

export function isChoiceIndex(value: unknown): value is number {
  return value === 0 || value === 1 || value === 2 || value === 3;
}

export function isLocalDay(value: unknown): value is string {
  return typeof value === 'string' && ISO_DATE_REGEX.test(value) && startsWithCalendarDate(value);
}

export function isTimestamp(value: unknown): value is string {
  if (typeof value !== 'string') return false;
  if (COMMON_TIMESTAMP_REGEX.test(value)) return true;
  return (
    ISO_TIMESTAMP_REGEX.test(value) &&
    startsWithCalendarDate(value) &&
    !Number.isNaN(Date.parse(value))
  );
}

/** The ISO patterns accept any day up to 31 in any month. */
function startsWithCalendarDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= SHORTEST_MONTH_LENGTH) return true;
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day);
}
