import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryScrollView, QueryView } from '../../components/data';
import {
  OfferCardSkeleton,
  OfferChanges,
  OfferItinerary,
  OfferTerms,
  OfferWarnings,
} from '../../components/offers';
import { Header, Notice, Screen } from '../../components/ui';
import { getOfferState } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useLiveOffer } from '../../store/hooks/useLiveTripRequest';
import type { Offer } from '../../types/api.generated';
import { OfferFooter } from './OfferFooter';
import { OfferSummary } from './OfferSummary';

export function OfferDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OfferDetail'>): ReactElement {
  const { t } = useTranslation('offerDetail');
  const query = useLiveOffer(route.params.requestId, route.params.offerId);
  const skeleton = (
    <View style={styles.skeleton}>
      <OfferCardSkeleton />
      <OfferCardSkeleton />
    </View>
  );

  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={skeleton}>
        {({ tripRequest, offer }) => (
          <>
            <QueryScrollView query={query}>
              <StateNotice offer={offer} />
              <OfferSummary offer={offer} trip={tripRequest} />
              <OfferWarnings warnings={offer.warnings} />
              <OfferItinerary offer={offer} />
              <OfferTerms offer={offer} />
            </QueryScrollView>
            <OfferFooter offer={offer} tripRequest={tripRequest} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StateNotice({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offerDetail');
  const state = getOfferState(offer);

  if (state === 'live') {
    return <OfferChanges offer={offer} />;
  }
  return (
    <Notice
      tone={state === 'selected' ? 'success' : 'neutral'}
      message={t(`ended.${state}`)}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
});
