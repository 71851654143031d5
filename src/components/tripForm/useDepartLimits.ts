import { addDays } from '../../libs/format';
import { useToday } from '../../store/hooks';
import { MAX_DAYS_AHEAD, type DateLimits } from './tripValues';

/** Counts days in the device's time zone. The server checks again in the origin airport's. */
export function useDepartLimits(): DateLimits {
  const today = useToday();
  return {
    minDate: addDays(today, 1),
    maxDate: addDays(today, MAX_DAYS_AHEAD),
  };
}
