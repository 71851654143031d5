import type { Offer } from '../../types/api.generated';
import { compareAmounts } from '../money';
import { isLiveOffer } from './offerState';

export function getTotalDuration(offer: Offer): number {
  return offer.legs.reduce((total, leg) => total + leg.durationMinutes, 0);
}

/** Returns the live offers that `compare` sorts first, or none if they all tie. */
export function findBestOffers(
  offers: Offer[],
  compare: (first: Offer, second: Offer) => number,
): Offer[] {
  const liveOffers = offers.filter(isLiveOffer).sort(compare);
  const [bestOffer] = liveOffers;
  const bestOffers = liveOffers.filter(
    offer => bestOffer && compare(offer, bestOffer) === 0,
  );
  return bestOffers.length < liveOffers.length ? bestOffers : [];
}

/** Amounts in different currencies are never ranked. */
export function findCheapestOffers(offers: Offer[]): Offer[] {
  return haveSameValue(offers, offer => offer.currency)
    ? findBestOffers(offers, (first, second) =>
        compareAmounts(first.totalPrice, second.totalPrice),
      )
    : [];
}

/** A pool can get one-way and return offers, whose durations are not comparable. */
export function findFastestOffers(offers: Offer[]): Offer[] {
  return haveSameValue(offers, offer => offer.legs.length)
    ? findBestOffers(
        offers,
        (first, second) => getTotalDuration(first) - getTotalDuration(second),
      )
    : [];
}

function haveSameValue(
  offers: Offer[],
  getValue: (offer: Offer) => unknown,
): boolean {
  return new Set(offers.filter(isLiveOffer).map(getValue)).size === 1;
}
