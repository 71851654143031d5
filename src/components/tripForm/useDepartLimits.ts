import { addDays, toCalendarDate } from '../../libs/format';
import { useServerTime } from '../../store/hooks';
import { MAX_DAYS_AHEAD, type DateLimits } from './tripValues';

const CLOCK_INTERVAL_MS = 60_000;

/** Counts days in the device's time zone. The server checks again in the origin airport's. */
export function useDepartLimits(): DateLimits {
  const today = toCalendarDate(useServerTime(CLOCK_INTERVAL_MS));
  return {
    minDate: addDays(today, 1),
    maxDate: addDays(today, MAX_DAYS_AHEAD),
  };
}
