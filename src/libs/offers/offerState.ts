import type { Offer } from '../../types/api.generated';

export type OfferState = 'live' | 'expired' | 'withdrawn' | 'selected' | 'lost';

type OfferStatusFields = Pick<Offer, 'status' | 'isExpired'>;

export function getOfferState({
  status,
  isExpired,
}: OfferStatusFields): OfferState {
  if (status === 'active' || status === 'revised') {
    return isExpired ? 'expired' : 'live';
  }
  return status;
}

export function isLiveOffer(offer: OfferStatusFields): boolean {
  return getOfferState(offer) === 'live';
}
