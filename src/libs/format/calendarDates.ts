import moment, { type Moment } from 'moment';
import 'moment/locale/ar';

// Importing a locale makes it the global one, after which API dates would get Arabic digits.
moment.locale('en');

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const UTC_OFFSET_PATTERN = /T.*(Z|[+-]\d\d:\d\d)$/;

/**
 * Reads an instant in the device's time zone. A month, calendar date or airport-local time has no
 * offset and is never converted: moment's UTC mode keeps it clear of the device's clock changes.
 */
export function parseDateValue(value: string): Moment {
  return UTC_OFFSET_PATTERN.test(value)
    ? moment(value)
    : moment.utc(value, moment.ISO_8601);
}

/** Returns the day that the device shows for `date`, as `2027-03-05`. */
export function toCalendarDate(date: Date | number): string {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

/** Returns the day in `timeZone` at `timeMs`, or the device's day if the device lacks that zone. */
export function toZonedCalendarDate(
  timeMs: number,
  timeZone: string | undefined,
): string {
  try {
    const text = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    }).format(timeMs);
    return moment.utc(text, 'M/D/YYYY').format(CALENDAR_DATE_FORMAT);
  } catch {
    return toCalendarDate(timeMs);
  }
}

/** Returns a `Date` that the device shows as `value`, for the native date picker. */
export function toDeviceDate(value: string): Date {
  return moment(value, moment.ISO_8601).toDate();
}

export function addDays(calendarDate: string, dayCount: number): string {
  return parseDateValue(calendarDate)
    .add(dayCount, 'days')
    .format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDateValue(endDate).diff(parseDateValue(startDate), 'days');
}
