import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { Leg, Segment } from '../../types/api.generated';
import { Text } from '../ui';
import { AirlineTile } from './AirlineTile';
import { getLegSegments, useOfferTexts } from './useOfferTexts';

interface LegRowProps {
  leg: Leg;
  /** The offer's segments, of either direction. */
  segments: Segment[];
  hasDate?: boolean;
}

export function LegRow({
  leg,
  segments,
  hasDate = false,
}: LegRowProps): ReactElement {
  const styles = useStyles();
  const {
    formatDayOffset,
    formatDuration,
    formatTime,
    formatWeekdayDate,
    joinFacts,
  } = useFormatters();
  const { describeLeg, describeStops } = useOfferTexts();
  const [firstSegment, ...connectingSegments] = getLegSegments(leg, segments);

  return (
    <View accessible aria-label={describeLeg(leg, segments)} style={styles.row}>
      <AirlineTile airline={firstSegment?.airline ?? ''} />
      <View style={styles.departure}>
        <Text variant="headline" isTabular>
          {formatTime(leg.departAt)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {leg.from}
        </Text>
      </View>
      <View style={styles.path}>
        <Text variant="footnote" color="textMuted" align="center">
          {joinFacts([
            hasDate && formatWeekdayDate(leg.departAt),
            formatDuration(leg.durationMinutes),
          ])}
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
      <View style={styles.arrival}>
        <View style={styles.arrivalTime}>
          <Text variant="headline" isTabular>
            {formatTime(leg.arriveAt)}
          </Text>
          {leg.dayOffset !== 0 && (
            <Text variant="caption" color="accentText" isLtr>
              {formatDayOffset(leg.dayOffset)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textMuted">
          {leg.to}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  departure: { minWidth: 48, alignItems: 'flex-start' },
  path: { flex: 1, gap: spacing.xxs },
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
  arrival: { minWidth: 58, alignItems: 'flex-end' },
  arrivalTime: { flexDirection: 'row', alignItems: 'flex-start' },
}));
