import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  LinearTransition,
  useAnimatedScrollHandler,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RefetchErrorNotice, usePullToRefresh } from '../../components/data';
import { EmptyState, Notice } from '../../components/ui';
import { isolateText } from '../../libs/format';
import {
  findCheapestOffers,
  findFastestOffers,
  isLiveOffer,
} from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { QueryResult } from '../../store/api/queryResult';
import type { TripRequestWithOffers } from '../../store/hooks/useLiveTripRequest';
import { FilterBar } from './FilterBar';
import { applyFilters, DEFAULT_FILTERS } from './offerFilters';
import { OfferRow } from './OfferRow';
import { PoolSummary } from './PoolSummary';
import { RequestFooter } from './RequestFooter';
import { RequestOutcome } from './RequestOutcome';
import { TripHero } from './TripHero';
import { useComparedOffers } from './useComparedOffers';
import { useNewOffers } from './useNewOffers';
import { WaitingForOffers } from './WaitingForOffers';
import { WindowStatus } from './WindowStatus';

interface OfferListProps extends TripRequestWithOffers {
  query: QueryResult<unknown>;
  scrollOffset: SharedValue<number>;
}

export function OfferList({
  tripRequest,
  offers,
  query,
  scrollOffset,
}: OfferListProps): ReactElement {
  const { t } = useTranslation(['requestDetail', 'common']);
  const insets = useSafeAreaInsets();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const comparison = useComparedOffers(offers);
  const refreshControl = usePullToRefresh(query.refetch);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  useNewOffers(tripRequest.id, offers);

  const visibleOffers = applyFilters(offers, filters);
  const cheapestOffers = findCheapestOffers(offers);
  const fastestOffers = findFastestOffers(offers);
  const isOpen = tripRequest.status === 'open';
  const hasOffers = offers.length > 0;

  const header = (
    <>
      <TripHero trip={tripRequest} />
      <View style={styles.section}>
        {isOpen && (
          <WindowStatus
            tripRequest={tripRequest}
            liveOfferCount={offers.filter(isLiveOffer).length}
          />
        )}
        <RefetchErrorNotice query={query} />
        <RequestOutcome tripRequest={tripRequest} hasOffers={hasOffers} />
        {tripRequest.pool && tripRequest.allowedActions.includes('leave') && (
          <PoolSummary pool={tripRequest.pool} />
        )}
        {isOpen && !hasOffers && <WaitingForOffers pool={tripRequest.pool} />}
      </View>
      {hasOffers && (
        <FilterBar
          filters={filters}
          matchCount={visibleOffers.length}
          onChange={setFilters}
        />
      )}
      {hasOffers && visibleOffers.length === 0 && (
        <EmptyState
          icon="filter-off-outline"
          tone="neutral"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
          action={{
            label: t('common:clearFilters'),
            variant: 'outline',
            onPress: () => setFilters(DEFAULT_FILTERS),
          }}
        />
      )}
    </>
  );
  const footer = (
    <View
      style={[
        styles.section,
        styles.footer,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {tripRequest.note ? (
        <Notice
          icon="note-text-outline"
          title={t('note')}
          message={isolateText(tripRequest.note)}
        />
      ) : null}
    </View>
  );

  return (
    <>
      <Animated.FlatList
        data={visibleOffers}
        keyExtractor={offer => offer.id}
        renderItem={({ item: offer }) => (
          <OfferRow
            requestId={tripRequest.id}
            offer={offer}
            isCheapest={cheapestOffers.includes(offer)}
            isFastest={fastestOffers.includes(offer)}
            isCompared={comparison.offerIds.includes(offer.id)}
            isComparisonFull={comparison.isFull}
            onToggleCompare={comparison.toggleOffer}
          />
        )}
        itemLayoutAnimation={LinearTransition}
        onScroll={handleScroll}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      <RequestFooter
        tripRequest={tripRequest}
        comparedOfferIds={comparison.offerIds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
});
