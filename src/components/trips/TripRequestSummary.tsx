import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { TripRequest } from '../../types/api.generated';
import { TimeLeft } from '../data';
import { Badge, Icon, Text } from '../ui';

interface TripRequestSummaryProps {
  tripRequest: TripRequest;
  isActive: boolean;
}

/** An active request's offers and next deadline, or how a past request ended. */
export function TripRequestSummary({
  tripRequest,
  isActive,
}: TripRequestSummaryProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatShortDate } = useFormatters();
  const { status } = tripRequest;

  if (!isActive) {
    const outcome =
      status === 'cancelled' && tripRequest.poolId ? 'leftPool' : status;
    return (
      <>
        <Text variant="subhead" weight="medium">
          {t(`summary.${outcome}`)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {t('postedOn', { date: formatShortDate(tripRequest.createdAt) })}
        </Text>
      </>
    );
  }
  return (
    <>
      <OfferSummary tripRequest={tripRequest} />
      {status === 'open' ? (
        <TimeLeft endsAt={tripRequest.windowEndsAt} />
      ) : (
        <View style={styles.deadline}>
          <Icon name="calendar-clock-outline" size={15} color="textMuted" />
          <Text variant="footnote" color="textMuted">
            {t('chooseBy', {
              date: formatShortDate(tripRequest.selectionEndsAt),
            })}
          </Text>
        </View>
      )}
    </>
  );
}

function OfferSummary({
  tripRequest,
}: {
  tripRequest: TripRequest;
}): ReactElement {
  const { t } = useTranslation(['requests', 'trip']);
  const { formatPrice } = useFormatters();
  const { lowestPrice, offerCount, newOfferCount, pool } = tripRequest;

  if (!lowestPrice) {
    return (
      <Text variant="subhead" color="textMuted">
        {t(pool?.missingMemberCount ? 'summary.needsMember' : 'summary.open')}
      </Text>
    );
  }
  return (
    <View style={styles.offers}>
      <Text weight="semibold">
        {t('trip:offers', { count: offerCount })}{' '}
        <Text weight="regular">{t('from')}</Text>{' '}
        {formatPrice(lowestPrice.amount, lowestPrice.currency)}
      </Text>
      {newOfferCount > 0 && (
        <Badge label={t('newOffers', { count: newOfferCount })} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    columnGap: spacing.sm,
  },
  deadline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
