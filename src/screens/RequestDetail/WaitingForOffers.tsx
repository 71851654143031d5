import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, EmptyState, InfoRow } from '../../components/ui';
import type { Pool } from '../../types/api.generated';

export function WaitingForOffers({ pool }: { pool?: Pool }): ReactElement {
  const { t } = useTranslation('requestDetail', { keyPrefix: 'waiting' });
  return (
    <View>
      {pool?.missingMemberCount ? (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('poolTitle')}
          message={t('poolMessage')}
        />
      ) : (
        <EmptyState
          icon="access-point"
          title={t('title')}
          message={t('message')}
        />
      )}
      <Card>
        <InfoRow
          icon="check-decagram-outline"
          title={t('licensedTitle')}
          description={t('licensedMessage')}
        />
        <InfoRow
          icon="compare-horizontal"
          title={t('compareTitle')}
          description={t('compareMessage')}
        />
        <InfoRow
          icon="bank-outline"
          title={t('payTitle')}
          description={t('payMessage')}
        />
      </Card>
    </View>
  );
}
