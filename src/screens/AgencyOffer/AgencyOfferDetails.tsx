import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScrollView } from '../../components/data';
import {
  BookingButtons,
  getOfferOutcome,
  OUTCOME_STYLES,
  WithdrawOfferButton,
} from '../../components/market';
import { OfferCard, OfferItinerary, OfferTerms } from '../../components/offers';
import { Notice, Text } from '../../components/ui';
import type { QueryResult } from '../../store/api/queryResult';
import type { AgencyOffer } from '../../types/api.generated';

interface AgencyOfferDetailsProps {
  agencyOffer: AgencyOffer;
  query: QueryResult<AgencyOffer>;
}

export function AgencyOfferDetails({
  agencyOffer,
  query,
}: AgencyOfferDetailsProps): ReactElement {
  const { t } = useTranslation('myOffers');
  const { offer, item, bookingIds } = agencyOffer;
  const outcome = getOfferOutcome(agencyOffer);

  return (
    <QueryScrollView query={query}>
      <Notice
        {...OUTCOME_STYLES[outcome]}
        title={
          item.pool && bookingIds.length > 0
            ? t('membersSelected', { count: bookingIds.length })
            : t(`outcome.${outcome}.label`)
        }
        message={t(`outcome.${outcome}.message`)}
      />
      <BookingButtons bookingIds={bookingIds} />
      <OfferCard offer={offer} />
      {item.pool && (
        <Text variant="footnote" color="textMuted">
          {t('poolTotalNote')}
        </Text>
      )}
      <OfferItinerary offer={offer} />
      <OfferTerms offer={offer} />
      {offer.allowedActions.includes('withdraw') && (
        <WithdrawOfferButton offerId={offer.id} />
      )}
    </QueryScrollView>
  );
}
