import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { MarketItemBanner, OfferScreenSkeleton } from '../../components/market';
import { Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';
import { AGENCY_OFFER_EVENTS } from '../../store/api/agencyOffers.api';
import { useGetMarketItemQuery } from '../../store/api/market.api';
import {
  useLiveRefetch,
  useRefetchAt,
  useRoom,
  useUserRoom,
} from '../../store/hooks';
import { OfferForm } from './OfferForm';
import { UnavailableState } from './UnavailableState';

export function OfferEditorScreen({
  navigation,
  route,
}: StackScreenProps<'OfferEditor'>): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { closeScreen } = useScreenActions();
  const { marketItemId } = route.params;
  const query = useGetMarketItemQuery(marketItemId);
  const item = query.currentData?.item;

  useLiveRefetch(query, useUserRoom(), AGENCY_OFFER_EVENTS);
  useRoom('market', {
    onEvent: event => event.resourceId === marketItemId && query.refetch(),
  });
  useRefetchAt(
    item?.allowedActions.length ? [item.windowEndsAt] : [],
    query.refetch,
  );

  return (
    <Screen>
      <Header title={t('title')} onClose={navigation.goBack} />
      <QueryView query={query} skeleton={<OfferScreenSkeleton />}>
        {detail => (
          <>
            <MarketItemBanner item={detail.item} />
            {detail.item.allowedActions.length > 0 ? (
              <OfferForm detail={detail} onDone={closeScreen} />
            ) : (
              <UnavailableState detail={detail} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
