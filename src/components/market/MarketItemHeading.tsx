import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { MarketItem } from '../../types/api.generated';
import { Icon, Text } from '../ui';

interface MarketItemHeadingProps {
  item: MarketItem;
  end: ReactNode;
}

/** The top of an agency's card: route, dates and party. */
export function MarketItemHeading({
  item,
  end,
}: MarketItemHeadingProps): ReactElement {
  const { isRtl } = useLocale();
  const { formatRoute, formatPoolSummary, formatTripSummary } = useFormatters();

  return (
    <View>
      <View style={styles.topRow}>
        <View style={styles.codes}>
          <Text variant="display">{item.origin}</Text>
          <View style={isRtl ? styles.planeRtl : styles.planeLtr}>
            <Icon name="airplane" size={20} color="accent" />
          </View>
          <Text variant="display">{item.destination}</Text>
        </View>
        {end}
      </View>
      <Text variant="footnote" color="textMuted">
        {formatRoute(item.origin, item.destination)}
      </Text>
      <Text variant="subhead" style={styles.summary}>
        {item.trip && formatTripSummary({ ...item.trip, cabin: undefined })}
        {item.pool && formatPoolSummary(item.pool)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  codes: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The glyph points diagonally upwards.
  planeLtr: { transform: [{ rotate: '45deg' }] },
  planeRtl: { transform: [{ rotate: '-45deg' }] },
  summary: { marginTop: spacing.sm },
});
