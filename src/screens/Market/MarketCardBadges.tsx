import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui';
import { spacing } from '../../libs/theme';
import { useServerTime } from '../../store/hooks';
import type { MarketItem } from '../../types/api.generated';

const TICK_INTERVAL_MS = 60_000;
const NEW_ITEM_AGE_MS = 60 * 60 * 1000;

export function MarketCardBadges({ item }: { item: MarketItem }): ReactElement {
  const { t } = useTranslation(['market', 'trip']);
  const ageMs = useServerTime(TICK_INTERVAL_MS) - Date.parse(item.createdAt);
  const hotelStars = item.trip?.hotelStars;

  return (
    <View style={styles.badges}>
      {ageMs < NEW_ITEM_AGE_MS && !item.ownOffer && (
        <Badge tone="accent" label={t('new')} />
      )}
      {item.pool && (
        <Badge tone="info" icon="account-group" label={t('trip:pool')} />
      )}
      <Badge label={t(`trip:cabin.${item.cabin}`)} />
      {item.tripType === 'flights_hotel' && (
        <Badge
          label={
            hotelStars
              ? t('trip:starHotel', { count: hotelStars })
              : t('trip:withHotel')
          }
        />
      )}
      {item.offerCount > 0 && (
        <Badge label={t('trip:offers', { count: item.offerCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
