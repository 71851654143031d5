import { getTotalDuration, isLiveOffer } from '../../libs/offers';
import type { Offer } from '../../types/api.generated';

export const SORT_ORDERS = ['price', 'duration'] as const;
export const FILTER_NAMES = ['refundable', 'checkedBag', 'direct'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

export interface OfferFilters extends Record<FilterName, boolean> {
  sortOrder: (typeof SORT_ORDERS)[number];
}

export const DEFAULT_FILTERS: OfferFilters = {
  sortOrder: 'price',
  refundable: false,
  checkedBag: false,
  direct: false,
};

const PREDICATES: Record<FilterName, (offer: Offer) => boolean> = {
  refundable: offer => offer.refundable,
  checkedBag: offer => offer.checkedBagKg > 0,
  direct: offer => offer.stops === 0,
};

/** `offers` arrive in price order, live ones first. */
export function applyFilters(offers: Offer[], filters: OfferFilters): Offer[] {
  const matchingOffers = offers.filter(offer =>
    FILTER_NAMES.every(name => !filters[name] || PREDICATES[name](offer)),
  );
  return filters.sortOrder === 'duration'
    ? matchingOffers.sort(compareByDuration)
    : matchingOffers;
}

function compareByDuration(first: Offer, second: Offer): number {
  return (
    Number(isLiveOffer(second)) - Number(isLiveOffer(first)) ||
    getTotalDuration(first) - getTotalDuration(second)
  );
}
