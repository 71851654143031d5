import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { useIsCompactWindow } from '../../libs/hooks/useIsCompactWindow';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { Leg, Segment } from '../../types/api.generated';
import { Text } from '../ui';
import { getLegSegments, useOfferTexts } from './useOfferTexts';

const NO_BREAK_SPACE = '\u00a0';

export interface LegProps {
  leg: Leg;
  /** The offer's segments, of either direction. */
  segments: Segment[];
  hasDate?: boolean;
}

/** A leg's duration and stops, around a line with one dot per stop. */
export function LegPath({ leg, segments, hasDate }: LegProps): ReactElement {
  const styles = useStyles();
  const { formatDuration, formatWeekdayDate, joinFacts } = useFormatters();
  const { describeStops } = useOfferTexts();
  const connectingSegments = getLegSegments(leg, segments).slice(1);
  const isCompact = useIsCompactWindow();
  const duration = formatDuration(leg.durationMinutes).replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );
  const facts = hasDate
    ? [formatWeekdayDate(leg.departAt), duration]
    : [duration];

  return (
    <View style={styles.path}>
      <Text variant="footnote" color="textMuted" align="center">
        {isCompact ? facts.join('\n') : joinFacts(facts)}
      </Text>
      <View style={styles.line}>
        {connectingSegments.map(segment => (
          <View key={segment.departAt} style={styles.stop} />
        ))}
      </View>
      <Text
        variant="footnote"
        weight="medium"
        color={leg.stops === 0 ? 'success' : 'accentText'}
        align="center"
      >
        {describeStops(leg, segments)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  path: { gap: spacing.xxs },
  line: {
    height: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  stop: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
