import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { Pool } from '../../types/api.generated';

export function PoolSummary({ pool }: { pool: Pool }): ReactElement {
  const { t } = useTranslation(['requestDetail', 'trip']);
  const { formatMonthName, joinFacts } = useFormatters();
  const title = joinFacts([
    t('pool.title', { month: formatMonthName(pool.month) }),
    t('trip:members', { count: pool.memberCount }),
    t('trip:seats', { count: pool.seatCount }),
  ]);
  return (
    <InfoRow
      icon="account-group"
      tone="info"
      title={title}
      description={t('pool.message')}
    />
  );
}
