import { toCalendarDate } from '../../libs/format';
import { useServerTime } from './useServerTime';

const TICK_INTERVAL_MS = 60_000;

/** Today's calendar date, by the server's clock. */
export function useToday(): string {
  return toCalendarDate(useServerTime(TICK_INTERVAL_MS));
}
