import { useCallback, useState } from 'react';
import { isLiveOffer } from '../../libs/offers';
import type { Offer } from '../../types/api.generated';

const MAX_COMPARED_OFFERS = 3;

interface ComparedOffers {
  /** In the order of `offers`. An offer that is no longer live drops out. */
  offerIds: string[];
  isFull: boolean;
  toggleOffer: (offerId: string) => void;
}

export function useComparedOffers(offers: Offer[]): ComparedOffers {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const offerIds = offers
    .filter(offer => isLiveOffer(offer) && checkedIds.includes(offer.id))
    .map(offer => offer.id);

  const toggleOffer = useCallback((offerId: string) => {
    setCheckedIds(ids =>
      ids.includes(offerId)
        ? ids.filter(id => id !== offerId)
        : [...ids, offerId],
    );
  }, []);

  return {
    offerIds,
    isFull: offerIds.length >= MAX_COMPARED_OFFERS,
    toggleOffer,
  };
}
