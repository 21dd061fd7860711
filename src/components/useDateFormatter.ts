import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { useTranslation } from './translation';
import { countDaysBetween, parseLocalDay, type LocalDay } from '../utils/localDay';

type DateFormatName =
  'month' | 'monthDay' | 'numericMonthDay' | 'yearMonthDay' | 'weekday' | 'dateTime';

type DateFormatter = {
  formatDate: (date: Date, formatName: DateFormatName) => string;
  /** Includes the year only when it differs from today's. */
  formatDay: (localDay: LocalDay, today: LocalDay) => string;
  /** Like formatDay, but says "Today" for a day that is due, and "Tomorrow". */
  formatDueDay: (dueDate: LocalDay, today: LocalDay) => string;
};

/** date-fns always formats Gregorian dates; Intl would follow the device's calendar setting. */
export function useDateFormatter(): DateFormatter {
  const { t, language } = useTranslation();
  const locale = language === 'ja' ? ja : enUS;

  function formatDate(date: Date, formatName: DateFormatName): string {
    return format(date, t(`dateFormats.${formatName}`), { locale });
  }

  function formatDay(localDay: LocalDay, today: LocalDay): string {
    const date = parseLocalDay(localDay);
    const isThisYear = date.getFullYear() === parseLocalDay(today).getFullYear();
    return formatDate(date, isThisYear ? 'monthDay' : 'yearMonthDay');
  }

  function formatDueDay(dueDate: LocalDay, today: LocalDay): string {
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount <= 0) return t('common.today');
    return dayCount === 1 ? t('common.tomorrow') : formatDay(dueDate, today);
  }

  return { formatDate, formatDay, formatDueDay };
}
