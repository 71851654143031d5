import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/data';
import { DestinationCardSkeleton } from '../../components/trips/DestinationCard';
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_INSET,
  FloatingButton,
  type ButtonProps,
} from '../../components/ui';
import { spacing } from '../../libs/theme';
import { useRefetchOnFocus } from '../../navigation/useRefetchOnFocus';
import { useListPoolsInfiniteQuery } from '../../store/api/pools.api';
import { useLiveRefetch, useUserRoom } from '../../store/hooks';
import { OpenPoolCard } from './OpenPoolCard';
import type { PoolFilters } from './PoolFilterChips';

interface OpenPoolListProps {
  filters: PoolFilters;
  startAction: ButtonProps;
  onClearFilters: () => void;
}

export function OpenPoolList({
  filters,
  startAction,
  onClearFilters,
}: OpenPoolListProps): ReactElement {
  const { t } = useTranslation(['pools', 'common']);
  const query = useListPoolsInfiniteQuery(filters);
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  const isFiltered = Object.values(filters).some(Boolean);
  const emptyVariant = isFiltered ? 'filtered' : 'open';

  useLiveRefetch(query, useUserRoom(), ['pool.updated']);
  useRefetchOnFocus(query.refetch);

  return (
    <>
      <PagedList
        query={query}
        getKey={pool => pool.id}
        renderItem={pool => <OpenPoolCard pool={pool} />}
        itemSkeleton={<DestinationCardSkeleton />}
        contentContainerStyle={!isEmpty && styles.content}
        emptyState={
          <EmptyState
            icon={isFiltered ? 'filter-off-outline' : 'account-group-outline'}
            tone={isFiltered ? 'neutral' : 'accent'}
            title={t(`empty.${emptyVariant}.title`)}
            message={t(`empty.${emptyVariant}.message`)}
            action={startAction}
          >
            {isFiltered && (
              <Button
                label={t('common:clearFilters')}
                variant="text"
                size="small"
                onPress={onClearFilters}
              />
            )}
          </EmptyState>
        }
      />
      {!isEmpty && <FloatingButton {...startAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: FLOATING_BUTTON_INSET },
});
