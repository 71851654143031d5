import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView, RefetchErrorNotice } from '../../components/data';
import { RouteCodes } from '../../components/trips/RouteCodes';
import { Header, Screen, SwitchRow } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useLiveTripRequest } from '../../store/hooks/useLiveTripRequest';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({
  navigation,
  route,
}: StackScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation('compare');
  const { requestId, offerIds } = route.params;
  const query = useLiveTripRequest(requestId);
  const [showsDifferencesOnly, setShowsDifferencesOnly] = useState(false);

  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      {/* Compare opens from the list of these offers, so they are always cached. */}
      <QueryView query={query} skeleton={null}>
        {({ tripRequest, offers }) => (
          <>
            <View style={styles.toolbar}>
              <RouteCodes
                origin={tripRequest.origin}
                destination={tripRequest.destination}
                color="textMuted"
                weight="regular"
              />
              <SwitchRow
                label={t('differencesOnly')}
                value={showsDifferencesOnly}
                onChange={setShowsDifferencesOnly}
              />
            </View>
            {query.isError && (
              <View style={styles.notice}>
                <RefetchErrorNotice query={query} />
              </View>
            )}
            <ComparisonTable
              offers={offerIds.flatMap(
                id => offers.find(offer => offer.id === id) ?? [],
              )}
              trip={tripRequest}
              showsDifferencesOnly={showsDifferencesOnly}
              onOpen={offerId =>
                navigation.navigate('OfferDetail', { requestId, offerId })
              }
              onSelect={offerId =>
                navigation.navigate('SelectOffer', { requestId, offerId })
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
