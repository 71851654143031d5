import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RefetchErrorNotice, usePullToRefresh } from '../../components/data';
import { spacing } from '../../libs/theme';
import type { QueryResult } from '../../store/api/queryResult';

interface SectionScrollViewProps {
  query: QueryResult<unknown>;
  children: ReactNode;
}

export function SectionScrollView({
  query,
  children,
}: SectionScrollViewProps): ReactElement {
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
