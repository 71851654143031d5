import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import type { Tone } from '../../libs/theme';
import type { TripRequest, TripRequestStatus } from '../../types/api.generated';
import { Badge, type IconName } from '../ui';
import { DestinationCard } from './DestinationCard';
import { TripRequestSummary } from './TripRequestSummary';

const STATUS_BADGES: Record<
  TripRequestStatus | 'readyToChoose',
  { tone: Tone; icon?: IconName }
> = {
  open: { tone: 'success', icon: 'record-circle' },
  readyToChoose: { tone: 'accent' },
  selected: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
  expired: { tone: 'neutral' },
};

export function TripRequestCard({
  tripRequest,
}: {
  tripRequest: TripRequest;
}): ReactElement {
  const { t } = useTranslation(['requests', 'trip']);
  const { formatCity, formatDateRange, formatPartySize, joinFacts } =
    useFormatters();
  const navigation = useNavigation();
  const { id, destination } = tripRequest;
  const status =
    tripRequest.status === 'closed' && tripRequest.offerCount > 0
      ? 'readyToChoose'
      : tripRequest.status;
  const isActive = status === 'open' || status === 'readyToChoose';
  const postAgainAction = {
    label: t('postAgain'),
    accessibilityLabel: `${t('postAgain')}: ${formatCity(destination)}`,
    onPress: () => navigation.navigate('NewRequest', { sourceRequestId: id }),
  };

  return (
    <DestinationCard
      destination={destination}
      subtitle={joinFacts([
        t('trip:fromCity', { city: formatCity(tripRequest.origin) }),
        formatDateRange(tripRequest.departDate, tripRequest.returnDate),
        tripRequest.tripType === 'flights_hotel'
          ? t('trip:withHotel')
          : formatPartySize(tripRequest),
      ])}
      badges={
        <>
          <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
          {tripRequest.poolId && (
            <Badge label={t('trip:pool')} tone="info" icon="account-group" />
          )}
        </>
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
      action={
        !isActive && tripRequest.allowedActions.includes('post_again')
          ? postAgainAction
          : undefined
      }
    >
      <TripRequestSummary tripRequest={tripRequest} isActive={isActive} />
    </DestinationCard>
  );
}
