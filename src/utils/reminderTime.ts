import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, getLocalDay, listLocalDays, type LocalDay } from './localDay';

/** iOS holds at most 64 pending notifications. */
const SCHEDULED_DAY_COUNT = 30;

export function getFireDate(localDay: LocalDay, reminderTime: string): Date {
  return parseISO(`${localDay}T${reminderTime}`);
}

export function formatReminderTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function listFireDays(now: Date, reminderTime: string): LocalDay[] {
  return listLocalDays(getNextFireDay(now, reminderTime), SCHEDULED_DAY_COUNT);
}

export function getMsUntilFire(now: Date, reminderTime: string): number {
  return getFireDate(getNextFireDay(now, reminderTime), reminderTime).getTime() - now.getTime();
}

/** Today if `reminderTime` is still ahead, else tomorrow. */
function getNextFireDay(now: Date, reminderTime: string): LocalDay {
  const today = getLocalDay(now);
  return getFireDate(today, reminderTime) > now ? today : addLocalDays(today, 1);
}
