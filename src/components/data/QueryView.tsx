import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessages } from '../../libs/errors';
import { ErrorState } from '../ui';
import type { QueryResult } from '../../store/api/queryResult';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the query's data, even if its last refetch failed; otherwise its error or `skeleton`. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation('errors');
  const { getErrorMessage } = useErrorMessages();

  if (query.currentData !== undefined) {
    return <>{children(query.currentData)}</>;
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <View
      accessible
      aria-busy
      aria-label={t('loading')}
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
