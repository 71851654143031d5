import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/data';
import { MarketItemCardSkeleton } from '../../components/market';
import { FLOATING_BUTTON_INSET, UnderlineTabs } from '../../components/ui';
import { useRefetchOnFocus } from '../../navigation/useRefetchOnFocus';
import { useListMarketItemsInfiniteQuery } from '../../store/api/market.api';
import type { MarketView } from '../../types/api.generated';
import { MarketCard } from './MarketCard';
import { MarketEmptyState } from './MarketEmptyState';
import { MarketFilterChips, type MarketFilters } from './MarketFilterChips';
import { NewRequestsPill } from './NewRequestsPill';

const VIEWS: MarketView[] = ['all', 'no_offer', 'closing_soon', 'pools'];

export function MarketList(): ReactElement {
  const { t } = useTranslation('market');
  const [view, setView] = useState<MarketView>('all');
  const [filters, setFilters] = useState<MarketFilters>({});
  const [reloadCount, setReloadCount] = useState(0);
  const query = useListMarketItemsInfiniteQuery({ view, ...filters });
  useRefetchOnFocus(query.refetch);
  const hasFilters = Object.values(filters).some(Boolean);

  function showNewRequests(): void {
    // An event does not say which filters its request matches.
    if (hasFilters || view === 'closing_soon' || view === 'pools') {
      setView('all');
      setFilters({});
    } else {
      void query.refetch();
      setReloadCount(reloadCount + 1);
    }
  }

  return (
    <>
      <UnderlineTabs
        tabs={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <MarketFilterChips filters={filters} onChange={setFilters} />
      <View style={styles.listContainer}>
        <PagedList
          // A new key returns the list to its top.
          key={JSON.stringify([view, filters, reloadCount])}
          query={query}
          getKey={item => item.id}
          renderItem={item => <MarketCard item={item} />}
          itemSkeleton={<MarketItemCardSkeleton />}
          emptyState={
            <MarketEmptyState
              view={view}
              hasFilters={hasFilters}
              onClearFilters={() => setFilters({})}
              onShowAll={() => setView('all')}
            />
          }
          contentContainerStyle={styles.listContent}
        />
        <NewRequestsPill
          pages={query.currentData?.pages}
          onPress={showNewRequests}
          onSubscribed={query.refetch}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  listContainer: { flex: 1 },
  listContent: { paddingTop: 0, paddingBottom: FLOATING_BUTTON_INSET },
});
