import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { OfferProgress } from './OfferProgress';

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
          <OfferProgress agencyOffer={agencyOffer} />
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
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  price: { flexGrow: 1, flexShrink: 1 },
});
