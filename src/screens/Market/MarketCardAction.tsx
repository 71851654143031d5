import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, radius } from '../../libs/theme';
import type { MarketItem } from '../../types/api.generated';

/** Says what pressing the card leads to. The whole card is the control. */
export function MarketCardAction({ item }: { item: MarketItem }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('market');
  const { formatPrice } = useFormatters();
  const { ownOffer, pool } = item;

  if (ownOffer) {
    const price = formatPrice(
      pool ? ownOffer.perPersonPrice : ownOffer.totalPrice,
      ownOffer.currency,
    );
    return (
      <Badge
        tone="success"
        icon="check"
        label={t(pool ? 'offeredEach' : 'offered', { price })}
      />
    );
  }
  if (pool && pool.missingMemberCount > 0) {
    return (
      <Text variant="footnote" color="textMuted">
        {t('waitingForMembers')}
      </Text>
    );
  }
  return (
    <View style={styles.pill}>
      <Text variant="subhead" weight="semibold">
        {t('makeOffer')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radius.pill,
  },
}));
