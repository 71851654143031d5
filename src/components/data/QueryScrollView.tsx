import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../libs/theme';
import type { QueryResult } from '../../store/api/queryResult';
import { RefetchErrorNotice } from './RefetchErrorNotice';
import { usePullToRefresh } from './usePullToRefresh';

interface QueryScrollViewProps {
  query: QueryResult<unknown>;
  children: ReactNode;
}

/** Scrolls a query's data, with pull to refresh and the notice of a failed refetch. */
export function QueryScrollView({
  query,
  children,
}: QueryScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <RefetchErrorNotice query={query} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
