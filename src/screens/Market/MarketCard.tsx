import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeadlineBadge, MarketItemHeading } from '../../components/market';
import { Card } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { MarketItem } from '../../types/api.generated';
import { MarketCardAction } from './MarketCardAction';
import { MarketCardBadges } from './MarketCardBadges';

export const MarketCard = memo(function MarketItemCard({
  item,
}: {
  item: MarketItem;
}) {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('OfferEditor', { marketItemId: item.id })
      }
      style={styles.card}
    >
      <MarketItemHeading
        item={item}
        end={<DeadlineBadge windowEndsAt={item.windowEndsAt} />}
      />
      <View style={styles.footer}>
        <MarketCardBadges item={item} />
        <MarketCardAction item={item} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
