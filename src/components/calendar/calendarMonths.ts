import { addDays, parseDateValue } from '../../libs/format';
import type { Locale } from '../../libs/i18n';

const DAYS_PER_WEEK = 7;
/** 0 is Sunday. */
const FIRST_WEEKDAYS: Record<Locale, number> = { en: 1, ar: 0 };

export interface CalendarMonth {
  /** Such as `2027-03`. */
  month: string;
  /** Rows of seven calendar dates. A cell outside the month is `null`. */
  weeks: (string | null)[][];
}

export function getMonth(calendarDate: string): string {
  return calendarDate.slice(0, 'YYYY-MM'.length);
}

/** Lists the months from that of `startDate` to that of `endDate`, inclusive. */
export function listMonths(startDate: string, endDate: string): string[] {
  const firstMonth = parseDateValue(getMonth(startDate));
  const monthCount =
    parseDateValue(getMonth(endDate)).diff(firstMonth, 'months') + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    firstMonth.clone().add(index, 'months').format('YYYY-MM'),
  );
}

/** Lists the seven dates of the week that contains `calendarDate`. */
export function listWeekDates(calendarDate: string, locale: Locale): string[] {
  const dayIndex =
    (parseDateValue(calendarDate).day() -
      FIRST_WEEKDAYS[locale] +
      DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(calendarDate, index - dayIndex),
  );
}

export function buildCalendarMonth(
  month: string,
  locale: Locale,
): CalendarMonth {
  const firstDate = `${month}-01`;
  const leadingCellCount = listWeekDates(firstDate, locale).indexOf(firstDate);
  const dates = Array.from(
    { length: parseDateValue(month).daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  const weekCount = Math.ceil(
    (leadingCellCount + dates.length) / DAYS_PER_WEEK,
  );
  const weeks = Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null,
    ),
  );
  return { month, weeks };
}
