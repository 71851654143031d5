import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { useIsCompactWindow } from '../../libs/hooks/useIsCompactWindow';
import { getOfferState } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';
import { Text } from '../ui';
import { useOfferTexts } from './useOfferTexts';

/** The total, with the previous total struck through and the price per person. */
export function OfferPrice({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const { formatPrice } = useFormatters();
  const perPersonPrice = useOfferTexts().describePerPersonPrice(offer);
  const isCompact = useIsCompactWindow();
  const { currency, previousTotalPrice } = offer;
  const previousPrice =
    previousTotalPrice &&
    formatPrice(previousTotalPrice.amount, previousTotalPrice.currency);
  const isAvailable = ['live', 'selected'].includes(getOfferState(offer));

  return (
    <View style={styles.price}>
      <Text
        variant="display"
        color={isAvailable ? 'text' : 'textMuted'}
        isTabular
      >
        {formatPrice(offer.totalPrice, currency)}
      </Text>
      <View style={isCompact ? styles.stackedDetails : styles.details}>
        {previousPrice ? (
          <Text
            variant="footnote"
            color="textMuted"
            aria-label={t('previousPrice', { price: previousPrice })}
            style={styles.struckThrough}
          >
            {previousPrice}
          </Text>
        ) : null}
        {perPersonPrice ? (
          <Text variant="footnote" color="textMuted">
            {perPersonPrice}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end', maxWidth: '100%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  stackedDetails: { alignItems: 'flex-end' },
  struckThrough: { textDecorationLine: 'line-through' },
});
