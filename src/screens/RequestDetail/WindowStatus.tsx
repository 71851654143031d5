import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useAppSelector, useServerTime } from '../../store/hooks';
import type { TripRequest } from '../../types/api.generated';

const COUNTDOWN_INTERVAL_MS = 1000;
const PROGRESS_INTERVAL_MS = 60_000;

interface WindowStatusProps {
  tripRequest: TripRequest;
  liveOfferCount: number;
}

export function WindowStatus({
  tripRequest,
  liveOfferCount,
}: WindowStatusProps): ReactElement {
  const { t } = useTranslation('requestDetail');
  const isLive = useAppSelector(
    ({ connection }) => connection.isOnline && !connection.isReconnecting,
  );
  const liveLabel =
    liveOfferCount > 0
      ? t('liveOffers', { count: liveOfferCount })
      : t('openForOffers');

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View style={styles.indicator}>
          <Icon
            name="record-circle"
            size={16}
            color={isLive ? 'success' : 'textMuted'}
          />
          <Text weight="semibold" color={isLive ? 'text' : 'textMuted'}>
            {isLive ? liveLabel : t('reconnecting')}
          </Text>
        </View>
        <Countdown endsAt={tripRequest.windowEndsAt} />
      </View>
      <WindowProgress tripRequest={tripRequest} />
    </View>
  );
}

function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation('requestDetail');
  const { formatCountdown } = useFormatters();
  const remainingMs = Date.parse(endsAt) - useServerTime(COUNTDOWN_INTERVAL_MS);

  return (
    <Text role="timer" color="textMuted">
      {t('closesIn')}{' '}
      <Text weight="semibold" color="text" isTabular>
        {formatCountdown(remainingMs)}
      </Text>
    </Text>
  );
}

function WindowProgress({
  tripRequest,
}: {
  tripRequest: TripRequest;
}): ReactElement {
  const { t } = useTranslation('requestDetail');
  const nowMs = useServerTime(PROGRESS_INTERVAL_MS);
  const startMs = Date.parse((tripRequest.pool ?? tripRequest).createdAt);
  const endMs = Date.parse(tripRequest.windowEndsAt);

  return (
    <ProgressBar
      progress={(endMs - nowMs) / (endMs - startMs)}
      accessibilityLabel={t('timeLeft')}
    />
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
