import { addDays, toZonedCalendarDate } from '../../libs/format';
import { findAirport } from '../../libs/reference';
import { useServerTime } from '../../store/hooks';
import { MAX_DAYS_AHEAD, type DateLimits } from './tripValues';

const TICK_INTERVAL_MS = 60_000;

export type GetDepartLimits = (origin?: string) => DateLimits;

/** Counts days in the time zone of `origin`, as the server does. Without one, it uses the device's. */
export function useDepartLimits(): GetDepartLimits {
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  return (origin = '') => {
    const today = toZonedCalendarDate(nowMs, findAirport(origin)?.timeZone);
    return {
      minDate: addDays(today, 1),
      maxDate: addDays(today, MAX_DAYS_AHEAD),
    };
  };
}
