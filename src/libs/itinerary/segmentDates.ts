import moment from 'moment';
import { countDaysBetween } from '../format/calendarDates';

/** `12MAR`, with an optional year of two or four digits. */
export const DATE_SOURCE =
  '\\d{1,2}(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)(?:\\d{4}|\\d{2})?';

/**
 * Resolves a date such as `12MAR` to its occurrence nearest to `nearDate`, among those on or after
 * `earliestDate`. A stated year is used as it is. Returns undefined if the date does not exist.
 */
export function resolveSegmentDate(
  dateText: string,
  { earliestDate, nearDate }: { earliestDate: string; nearDate: string },
): string | undefined {
  if (/\d$/.test(dateText)) {
    return parseFullDate(dateText);
  }
  const earliestYear = Number(earliestDate.slice(0, 4));
  const getDistance = (date: string) =>
    Math.abs(countDaysBetween(nearDate, date));
  return [earliestYear, earliestYear + 1]
    .flatMap(year => parseFullDate(dateText + year) ?? [])
    .filter(date => date >= earliestDate)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function parseFullDate(dateText: string): string | undefined {
  const date = moment.utc(
    dateText.replace(/^0/, ''),
    ['DMMMYYYY', 'DMMMYY'],
    'en',
    true,
  );
  return date.isValid() ? date.format('YYYY-MM-DD') : undefined;
}
