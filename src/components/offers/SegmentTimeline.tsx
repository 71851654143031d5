import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { getAirlineName, getAirportName } from '../../libs/reference';
import {
  createStyles,
  MAX_FONT_SCALE,
  radius,
  spacing,
} from '../../libs/theme';
import type { Segment } from '../../types/api.generated';
import { Text } from '../ui';
import { AirlineTile } from './AirlineTile';

const TIME_COLUMN_WIDTH = 58;
const DOT_SIZE = 12;

export function SegmentTimeline({
  segment,
}: {
  segment: Segment;
}): ReactElement {
  const styles = useStyles();
  const { locale } = useLocale();
  const { formatDuration, formatFlightNumber, joinFacts } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const width = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View accessible>
      <Endpoint
        airport={segment.from}
        time={segment.departAt}
        timeWidth={width}
        isDeparture
      />
      <View style={styles.row}>
        <View style={[styles.airline, { width }]}>
          <AirlineTile airline={segment.airline} />
        </View>
        <View style={styles.rail}>
          <View style={styles.line} />
        </View>
        <View style={styles.flight}>
          <Text variant="footnote" weight="medium">
            {getAirlineName(segment.airline, locale)}
          </Text>
          <Text variant="footnote" color="textMuted">
            {joinFacts([
              formatFlightNumber(segment),
              formatDuration(segment.durationMinutes),
            ])}
          </Text>
        </View>
      </View>
      <Endpoint
        airport={segment.to}
        time={segment.arriveAt}
        timeWidth={width}
        isDeparture={false}
      />
    </View>
  );
}

interface EndpointProps {
  airport: string;
  time: string;
  timeWidth: number;
  isDeparture: boolean;
}

function Endpoint({
  airport,
  time,
  timeWidth,
  isDeparture,
}: EndpointProps): ReactElement {
  const styles = useStyles();
  const { locale } = useLocale();
  const { formatCity, formatShortDate, formatTime } = useFormatters();

  return (
    <View style={styles.row}>
      <View style={[styles.time, { width: timeWidth }]}>
        <Text variant="headline" isTabular>
          {formatTime(time)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatShortDate(time)}
        </Text>
      </View>
      <View style={styles.rail}>
        <View style={[styles.lineAboveDot, isDeparture && styles.invisible]} />
        <View style={styles.dot} />
        {isDeparture && <View style={styles.line} />}
      </View>
      <View style={styles.airport}>
        <Text weight="semibold">
          {formatCity(airport)}{' '}
          <Text weight="regular" color="textMuted">
            {airport}
          </Text>
        </Text>
        <Text variant="footnote" color="textMuted">
          {getAirportName(airport, locale)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  time: { alignItems: 'flex-start' },
  airline: { alignItems: 'flex-start', justifyContent: 'center' },
  rail: { width: DOT_SIZE, alignItems: 'center', marginEnd: spacing.xs },
  line: { flex: 1, width: 2, backgroundColor: colors.accent },
  lineAboveDot: { width: 2, height: 6, backgroundColor: colors.accent },
  invisible: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.pill,
  },
  airport: { flex: 1 },
  flight: { flex: 1, paddingVertical: spacing.md },
}));
