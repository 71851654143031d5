import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, spacing } from '../../libs/theme';
import type { MarketItem } from '../../types/api.generated';
import { TimeLeft } from '../data';
import { RouteCodes } from '../trips/RouteCodes';
import { Text } from '../ui';

/** The trip that an offer is for, pinned under a screen's header. */
export function MarketItemBanner({ item }: { item: MarketItem }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('trip');
  const { formatPoolSummary, formatTripSummary, joinFacts } = useFormatters();
  const isOpen = item.allowedActions.length > 0 || item.pool?.status === 'open';

  return (
    <View style={styles.banner}>
      <View style={styles.topRow}>
        <RouteCodes origin={item.origin} destination={item.destination} />
        {isOpen && <TimeLeft endsAt={item.windowEndsAt} />}
      </View>
      <Text variant="footnote" color="textMuted">
        {item.trip && formatTripSummary(item.trip)}
        {item.pool &&
          joinFacts([formatPoolSummary(item.pool), t(`cabin.${item.cabin}`)])}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
