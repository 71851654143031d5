export {
  addDays,
  countDaysBetween,
  parseDateValue,
  toCalendarDate,
  toDeviceDate,
  toZonedCalendarDate,
} from './calendarDates';
export { isolateLtr, isolateText, removeDirectionMarks } from './direction';
export { localizeDigits, normalizeDigits } from './numbers';
export { useFormatters } from './useFormatters';
