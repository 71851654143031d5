import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconCircle, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';

const OFFERS = [
  { amount: '1084', tone: 'success', badgeKey: 'slides.cheapest' },
  { amount: '1236', tone: 'accent', badgeKey: 'slides.new' },
  { amount: '1310', tone: 'info', badgeKey: 'slides.updated' },
] as const;

export function OffersIllustration(): ReactElement {
  const { t } = useTranslation('auth');
  const { formatPrice } = useFormatters();

  return (
    <>
      {OFFERS.map(({ amount, tone, badgeKey }) => (
        <Card key={amount} style={styles.card}>
          <IconCircle icon="storefront-outline" tone={tone} size={36} />
          <View style={styles.middle}>
            <Badge tone={tone} label={t(badgeKey)} />
          </View>
          <Text variant="title" weight="bold" isTabular>
            {formatPrice(amount, 'GBP')}
          </Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  middle: { flex: 1 },
});
