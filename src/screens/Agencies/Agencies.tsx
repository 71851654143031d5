import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgencyCard, SummaryCardSkeleton } from '../../components/agency';
import { PagedList } from '../../components/data';
import {
  EmptyState,
  Header,
  Screen,
  SearchField,
  UnderlineTabs,
} from '../../components/ui';
import { normalizeDigits } from '../../libs/format';
import { useDebouncedValue } from '../../libs/hooks/useDebouncedValue';
import { spacing } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/routes';
import { useRefetchOnFocus } from '../../navigation/useRefetchOnFocus';
import { useListAgenciesInfiniteQuery } from '../../store/api/review.api';
import type { AgencyStatus } from '../../types/api.generated';

const STATUSES: AgencyStatus[] = [
  'pending',
  'verified',
  'rejected',
  'suspended',
];
const SEARCH_DELAY_MS = 250;

/** The reviewer's agencies by status. A search covers every status. */
export function AgenciesScreen({
  navigation,
}: TabScreenProps<'Agencies'>): ReactElement {
  const { t } = useTranslation(['reviewer', 'agency', 'navigation']);
  const [status, setStatus] = useState<AgencyStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(
    normalizeDigits(searchText.trim()),
    SEARCH_DELAY_MS,
  );
  const query = useListAgenciesInfiniteQuery(search ? { search } : { status });
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <Header title={t('navigation:Agencies')} hasDivider={false} />
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {!search && (
        <UnderlineTabs
          tabs={STATUSES.map(value => ({
            value,
            label: t(`agency:status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      )}
      <PagedList
        key={status}
        query={query}
        getKey={agency => agency.id}
        renderItem={agency => (
          <AgencyCard
            agency={agency}
            onPress={() =>
              navigation.navigate('AgencyReview', { agencyId: agency.id })
            }
          />
        )}
        itemSkeleton={<SummaryCardSkeleton />}
        emptyState={
          search ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={{
                label: t('search.clear'),
                variant: 'outline',
                onPress: () => setSearchText(''),
              }}
            />
          ) : (
            <EmptyState
              icon="check-decagram-outline"
              title={t(`empty.${status}.title`)}
              message={t(`empty.${status}.message`)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
