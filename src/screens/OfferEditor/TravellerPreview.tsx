import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import {
  OfferCard,
  OfferCardSkeleton,
  OfferTerms,
} from '../../components/offers';
import { Text } from '../../components/ui';
import { usePreviewOfferQuery } from '../../store/api/agencyOffers.api';
import { useCurrentUser } from '../../store/hooks';
import type {
  MarketItem,
  Offer,
  OfferPreview,
  OfferTermsInput,
} from '../../types/api.generated';
import { getOfferTarget } from './offerValues';

interface TravellerPreviewProps {
  item: MarketItem;
  terms: OfferTermsInput;
}

/** The unsent offer in the traveller's own components. */
export function TravellerPreview({
  item,
  terms,
}: TravellerPreviewProps): ReactElement {
  const { t } = useTranslation('myOffers');
  const { agency } = useCurrentUser();
  const { segments, hotelStars, currency, totalPrice, perPersonPrice } = terms;
  const query = usePreviewOfferQuery({
    ...getOfferTarget(item),
    segments,
    hotelStars,
    currency,
    totalPrice,
    perPersonPrice,
  });

  function buildOffer(preview: OfferPreview): Offer {
    return {
      ...terms,
      ...(preview as Required<OfferPreview>),
      id: item.id,
      agencyId: agency?.id ?? '',
      agencyName: agency?.legalName ?? '',
      status: item.ownOffer ? 'revised' : 'active',
      isNew: !item.ownOffer,
      isExpired: false,
      version: 1,
      changes: [],
      allowedActions: [],
      createdAt: item.createdAt,
      updatedAt: item.createdAt,
    };
  }

  return (
    <QueryView query={query} skeleton={<OfferCardSkeleton />}>
      {preview => {
        const offer = buildOffer(preview);
        return (
          <>
            <OfferCard offer={offer} />
            {item.pool && (
              <Text variant="footnote" color="textMuted">
                {t('poolTotalNote')}
              </Text>
            )}
            <OfferTerms offer={offer} />
          </>
        );
      }}
    </QueryView>
  );
}
