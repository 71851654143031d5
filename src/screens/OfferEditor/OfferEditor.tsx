import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { MarketItemBanner, OfferScreenSkeleton } from '../../components/market';
import { Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { AGENCY_OFFER_EVENTS } from '../../store/api/agencyOffers.api';
import { useGetMarketItemQuery } from '../../store/api/market.api';
import { useLiveRefetch, useRoom, useUserRoom } from '../../store/hooks';
import { OfferForm } from './OfferForm';
import { UnavailableState } from './UnavailableState';

export function OfferEditorScreen({
  navigation,
  route,
}: StackScreenProps<'OfferEditor'>): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { marketItemId } = route.params;
  const query = useGetMarketItemQuery(marketItemId);

  useLiveRefetch(query, useUserRoom(), AGENCY_OFFER_EVENTS);
  useRoom('market', {
    onEvent: event => event.resourceId === marketItemId && query.refetch(),
  });

  return (
    <Screen>
      <Header title={t('title')} onClose={navigation.goBack} />
      <QueryView query={query} skeleton={<OfferScreenSkeleton />}>
        {detail => (
          <>
            <MarketItemBanner item={detail.item} />
            {detail.item.allowedActions.length > 0 ? (
              <OfferForm detail={detail} onDone={navigation.goBack} />
            ) : (
              <UnavailableState detail={detail} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
