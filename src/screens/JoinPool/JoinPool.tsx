import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { TripFormSkeleton } from '../../components/tripForm/TripFormSkeleton';
import { EmptyState, Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';
import { useGetPoolQuery } from '../../store/api/pools.api';
import { useRefetchAt } from '../../store/hooks';
import { JoinPoolForm } from './JoinPoolForm';

export function JoinPoolScreen({
  navigation,
  route,
}: StackScreenProps<'JoinPool'>): ReactElement {
  const { t } = useTranslation('pools');
  const { replaceScreen } = useScreenActions();
  const query = useGetPoolQuery(route.params.poolId);
  const ownRequestId = query.currentData?.ownRequestId;
  const openRequest = (requestId: string) =>
    replaceScreen('RequestDetail', { requestId });

  useRefetchAt(
    query.currentData?.status === 'open'
      ? [query.currentData.windowEndsAt]
      : [],
    query.refetch,
  );

  return (
    <Screen>
      <Header title={t('joinPool.title')} onBack={navigation.goBack} />
      {ownRequestId ? (
        <EmptyState
          icon="account-check-outline"
          tone="success"
          title={t('joinPool.memberTitle')}
          message={t('joinPool.memberMessage')}
          action={{
            label: t('joinPool.openPool'),
            onPress: () => openRequest(ownRequestId),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<TripFormSkeleton />}>
          {pool => <JoinPoolForm pool={pool} onPosted={openRequest} />}
        </QueryView>
      )}
    </Screen>
  );
}
