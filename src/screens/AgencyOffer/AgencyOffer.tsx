import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { MarketItemBanner, OfferScreenSkeleton } from '../../components/market';
import { Button, Footer, Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import {
  AGENCY_OFFER_EVENTS,
  useGetAgencyOfferQuery,
} from '../../store/api/agencyOffers.api';
import { useLiveRefetch, useRefetchAt, useUserRoom } from '../../store/hooks';
import { AgencyOfferDetails } from './AgencyOfferDetails';

export function AgencyOfferScreen({
  navigation,
  route,
}: StackScreenProps<'AgencyOffer'>): ReactElement {
  const { t } = useTranslation('myOffers');
  const query = useGetAgencyOfferQuery(route.params.offerId);
  useLiveRefetch(query, useUserRoom(), AGENCY_OFFER_EVENTS);
  useRefetchAt(
    query.currentData?.item.allowedActions.length
      ? [query.currentData.item.windowEndsAt]
      : [],
    query.refetch,
  );

  return (
    <Screen>
      <Header title={t('detailTitle')} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<OfferScreenSkeleton />}>
        {agencyOffer => {
          const { offer, item } = agencyOffer;
          const canRevise = offer.allowedActions.includes('revise');
          const canSubmitAgain =
            offer.status === 'withdrawn' &&
            item.allowedActions.includes('submit');
          return (
            <>
              <MarketItemBanner item={item} />
              <AgencyOfferDetails agencyOffer={agencyOffer} query={query} />
              {(canRevise || canSubmitAgain) && (
                <Footer>
                  <Button
                    label={t(canRevise ? 'revise' : 'offerAgain')}
                    onPress={() =>
                      navigation.navigate('OfferEditor', {
                        marketItemId: item.id,
                      })
                    }
                  />
                </Footer>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
