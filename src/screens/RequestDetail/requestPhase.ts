import type { TripRequest } from '../../types/api.generated';

/** What a request's status means to its traveller. */
export type RequestPhase =
  | 'open'
  | 'choosing'
  | 'noOffers'
  | 'selected'
  | 'cancelled'
  | 'left'
  | 'expired';

export function getRequestPhase({
  status,
  offerCount,
  poolId,
}: TripRequest): RequestPhase {
  if (status === 'closed') {
    return offerCount > 0 ? 'choosing' : 'noOffers';
  }
  return status === 'cancelled' && poolId ? 'left' : status;
}
