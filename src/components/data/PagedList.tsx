import { useMemo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { spacing, useTheme } from '../../libs/theme';
import type { Page } from '../../types/api';
import type { QueryResult } from '../../store/api/queryResult';
import { QueryView } from './QueryView';
import { RefetchErrorNotice } from './RefetchErrorNotice';
import { usePullToRefresh } from './usePullToRefresh';

const SKELETON_COUNT = 4;

interface PagedListProps<Item>
  extends Pick<
    FlatListProps<Item>,
    'contentContainerStyle' | 'ItemSeparatorComponent'
  > {
  query: QueryResult<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** The skeleton of one item. */
  itemSkeleton: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list with pull to refresh, paging, and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  itemSkeleton,
  emptyState,
  contentContainerStyle,
  ItemSeparatorComponent,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(query.refetch);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const skeleton = (
    <View style={styles.stack}>
      {Array.from({ length: SKELETON_COUNT }, (_value, index) => (
        <View key={index}>{itemSkeleton}</View>
      ))}
    </View>
  );
  const hasRefetchError = query.isError && !query.isFetchNextPageError;

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={refreshControl}
      onEndReached={fetchNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ItemSeparatorComponent={ItemSeparatorComponent}
      ListHeaderComponent={
        hasRefetchError ? <RefetchErrorNotice query={query} /> : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.accent} />
          )}
          {query.isFetchNextPageError && (
            <RefetchErrorNotice
              query={{ ...query, refetch: async () => fetchNextPage() }}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  stack: { gap: spacing.md },
});
