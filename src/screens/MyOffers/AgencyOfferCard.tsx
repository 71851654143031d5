import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeLeft } from '../../components/data';
import {
  BookingButtons,
  getOfferOutcome,
  MarketItemHeading,
  OUTCOME_STYLES,
} from '../../components/market';
import { Badge, Card, Divider, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { AgencyOffer } from '../../types/api.generated';

export const AgencyOfferCard = memo(function OwnOfferCard({
  agencyOffer,
}: {
  agencyOffer: AgencyOffer;
}) {
  const { t } = useTranslation('myOffers');
  const { formatPrice, formatFlightNumber, joinList } = useFormatters();
  const navigation = useNavigation();
  const { offer, item, bookingIds } = agencyOffer;
  const outcome = getOfferOutcome(agencyOffer);
  const isUndecided = outcome === 'live' || outcome === 'revised';
  const isWindowOpen = offer.allowedActions.includes('withdraw');

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('AgencyOffer', { offerId: offer.id })
        }
        style={styles.content}
      >
        <MarketItemHeading
          item={item}
          end={
            <Badge
              {...OUTCOME_STYLES[outcome]}
              label={t(`outcome.${outcome}.label`)}
            />
          }
        />
        <Divider />
        <View style={styles.footer}>
          <View style={styles.price}>
            <Text variant="title" weight="bold" isTabular>
              {formatPrice(
                item.pool ? offer.perPersonPrice : offer.totalPrice,
                offer.currency,
              )}{' '}
              <Text variant="footnote" weight="regular" color="textMuted">
                {t(item.pool ? 'perPerson' : 'total')}
              </Text>
            </Text>
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {joinList(offer.segments.map(formatFlightNumber))}
            </Text>
          </View>
          <View style={styles.progress}>
            {item.pool && bookingIds.length > 0 && (
              <Text variant="footnote" weight="semibold" color="success">
                {t('membersSelected', { count: bookingIds.length })}
              </Text>
            )}
            {isUndecided && (
              <Text variant="footnote" weight="semibold">
                {item.offerCount > 1
                  ? t('otherOffers', { count: item.offerCount - 1 })
                  : t('onlyOffer')}
              </Text>
            )}
            {isWindowOpen && <TimeLeft endsAt={item.windowEndsAt} />}
            {isUndecided && !isWindowOpen && (
              <Text variant="footnote" color="textMuted">
                {t('awaitingChoice')}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <BookingButtons bookingIds={bookingIds} />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  price: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  progress: { alignItems: 'flex-end', gap: spacing.xxs },
});
