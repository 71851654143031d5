import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PoolCard } from '../../components/trips/PoolCard';
import { useFormatters } from '../../libs/format';
import type { Pool } from '../../types/api.generated';

/** Opens a member's own request, and Join pool for anyone else. */
export function OpenPoolCard({ pool }: { pool: Pool }): ReactElement {
  const { t } = useTranslation('pools');
  const { formatRoute } = useFormatters();
  const navigation = useNavigation();
  const requestId = pool.ownRequestId;

  if (requestId) {
    return (
      <PoolCard
        pool={pool}
        onPress={() => navigation.navigate('RequestDetail', { requestId })}
      />
    );
  }
  const openJoinPool = () =>
    navigation.navigate('JoinPool', { poolId: pool.id });
  return (
    <PoolCard
      pool={pool}
      onPress={openJoinPool}
      action={{
        label: t('join'),
        icon: 'account-plus-outline',
        accessibilityLabel: `${t('join')}: ${formatRoute(
          pool.origin,
          pool.destination,
        )}`,
        onPress: openJoinPool,
      }}
    />
  );
}
