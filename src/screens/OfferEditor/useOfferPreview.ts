import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import type { QueryResult } from '../../store/api/queryResult';
import { usePreviewOfferQuery } from '../../store/api/agencyOffers.api';
import type {
  MarketItem,
  OfferPreview,
  OfferPreviewInput,
} from '../../types/api.generated';
import { hasTimes } from './flights/segments';
import { getOfferTarget, type OfferValues } from './offerValues';

type PriceInput = Pick<
  OfferPreviewInput,
  'currency' | 'totalPrice' | 'perPersonPrice'
>;

/** Has the server derive durations, warnings and the other price, once every flight has its times. */
export function useOfferPreview(
  item: MarketItem,
  price?: PriceInput,
): QueryResult<OfferPreview> {
  const [segments, hotelStars] = useWatch<
    OfferValues,
    ['segments', 'hotelStars']
  >({ name: ['segments', 'hotelStars'] });
  const isComplete = segments.length > 0 && segments.every(hasTimes);
  return usePreviewOfferQuery(
    isComplete
      ? {
          ...getOfferTarget(item),
          segments,
          hotelStars: hotelStars ?? undefined,
          ...price,
        }
      : skipToken,
  );
}
