import type { Offer } from '../../types/api.generated';
import { parseDateValue } from '../format';

const RECOMMENDED_VALIDITY_MONTHS = 6;

/** Returns the local date of the last departure, on which ages and expiry are checked. */
export function getLastFlightDate({ id, segments }: Offer): string {
  const lastSegment = segments.at(-1);
  if (!lastSegment) {
    throw new Error(`offer ${id} has no segments`);
  }
  return lastSegment.departAt.slice(0, 10);
}

/** Reports whether a passport outlasts the trip by less than six months. */
export function expiresSoonAfter(
  expiry: string,
  lastFlightDate: string,
): boolean {
  const recommendedExpiry = parseDateValue(lastFlightDate).add(
    RECOMMENDED_VALIDITY_MONTHS,
    'months',
  );
  return (
    expiry >= lastFlightDate &&
    parseDateValue(expiry).isBefore(recommendedExpiry)
  );
}
