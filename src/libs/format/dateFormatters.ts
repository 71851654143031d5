import type { TFunction } from 'i18next';
import moment from 'moment';
import type { Locale } from '../i18n/locale';
import {
  countDaysBetween,
  parseDateValue,
  toCalendarDate,
} from './calendarDates';

/** A `value` is a calendar date, an airport-local time, or an instant (shown in the device's zone). */
export interface DateFormatters {
  /** "4 Jan 2027" */
  formatDate(value: string): string;
  /** "14 Jan" */
  formatShortDate(value: string): string;
  /** "Fri 12 Mar" */
  formatWeekdayDate(value: string): string;
  /** "Friday 12 March 2027" */
  formatLongDate(value: string): string;
  /** "12–19 Mar", "28 Mar – 4 Apr", or "12 Mar" without `endDate` */
  formatDateRange(startDate: string, endDate?: string | null): string;
  /** "February 2027" */
  formatMonth(month: string): string;
  /** "February" */
  formatMonthName(month: string): string;
  /** "13:40" */
  formatTime(value: string): string;
  /** "14 Jan, 13:40" */
  formatInstant(value: string): string;
  /** "Today", "Yesterday" or "Fri 12 Mar" */
  formatRelativeDay(instant: string, nowMs: number): string;
  /** "Just now", "5 min ago", "3 hours ago", then as `formatRelativeDay` */
  formatTimeAgo(instant: string, nowMs: number): string;
}

export function createDateFormatters(
  t: TFunction,
  locale: Locale,
): DateFormatters {
  const createFormatter = (pattern: string) => (value: string) =>
    parseDateValue(value).locale(locale).format(pattern);
  const formatDayOfMonth = createFormatter('D');
  const formatShortDate = createFormatter('D MMM');
  // Arabic does not abbreviate weekdays in running text.
  const formatWeekdayDate = createFormatter(
    locale === 'ar' ? 'dddd D MMM' : 'ddd D MMM',
  );

  function formatDateRange(startDate: string, endDate?: string | null): string {
    if (!endDate || endDate === startDate) {
      return formatShortDate(startDate);
    }
    return parseDateValue(startDate).isSame(parseDateValue(endDate), 'month')
      ? `${formatDayOfMonth(startDate)}–${formatShortDate(endDate)}`
      : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  }

  function formatRelativeDay(instant: string, nowMs: number): string {
    const dayCount = countDaysBetween(
      toCalendarDate(Date.parse(instant)),
      toCalendarDate(nowMs),
    );
    if (dayCount === 0) {
      return t('format.today');
    }
    return dayCount === 1 ? t('format.yesterday') : formatWeekdayDate(instant);
  }

  function formatTimeAgo(instant: string, nowMs: number): string {
    const minutes = moment(nowMs).diff(instant, 'minutes');
    const hours = moment(nowMs).diff(instant, 'hours');
    if (minutes < 1) {
      return t('format.justNow');
    }
    if (hours < 1) {
      return t('format.minutesAgo', { count: minutes });
    }
    return hours < 24
      ? t('format.hoursAgo', { count: hours })
      : formatRelativeDay(instant, nowMs);
  }

  return {
    formatDate: createFormatter('D MMM YYYY'),
    formatShortDate,
    formatWeekdayDate,
    formatLongDate: createFormatter('dddd D MMMM YYYY'),
    formatDateRange,
    formatMonth: createFormatter('MMMM YYYY'),
    formatMonthName: createFormatter('MMMM'),
    formatTime: createFormatter('HH:mm'),
    formatInstant: createFormatter('D MMM, HH:mm'),
    formatRelativeDay,
    formatTimeAgo,
  };
}
