import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import type { Pool } from '../../types/api.generated';
import { TimeLeft } from '../data';
import { Badge, Text, type ButtonProps } from '../ui';
import { DestinationCard } from './DestinationCard';

interface PoolCardProps {
  pool: Pool;
  onPress?: () => void;
  action?: ButtonProps;
}

export function PoolCard({
  pool,
  onPress,
  action,
}: PoolCardProps): ReactElement {
  const { t } = useTranslation(['pools', 'trip']);
  const { formatCity, formatMonthName, joinFacts } = useFormatters();

  return (
    <DestinationCard
      destination={pool.destination}
      subtitle={joinFacts([
        t('trip:fromCity', {
          city: `${formatCity(pool.origin)} ${pool.origin}`,
        }),
        formatMonthName(pool.month),
        t(`trip:cabin.${pool.cabin}`),
      ])}
      badges={
        <>
          {pool.ownRequestId && (
            <Badge label={t('joined')} tone="success" icon="check" />
          )}
          {pool.missingMemberCount > 0 && pool.status === 'open' && (
            <Badge label={t('needsMember')} tone="accent" />
          )}
          {pool.offerCount > 0 && (
            <Badge
              label={t('trip:offers', { count: pool.offerCount })}
              tone="info"
              icon="tag"
            />
          )}
          {pool.tripType === 'flights_hotel' && (
            <Badge label={t('trip:withHotel')} icon="bed-outline" />
          )}
        </>
      }
      onPress={onPress}
      action={action}
    >
      <Text weight="semibold">
        {joinFacts([
          t('trip:members', { count: pool.memberCount }),
          t('trip:seats', { count: pool.seatCount }),
        ])}
      </Text>
      {pool.status === 'open' && <TimeLeft endsAt={pool.windowEndsAt} />}
    </DestinationCard>
  );
}
