import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AirlineTile } from '../../../components/offers/AirlineTile';
import { RouteCodes } from '../../../components/trips/RouteCodes';
import { Text } from '../../../components/ui';
import {
  countDaysBetween,
  isolateLtr,
  useFormatters,
} from '../../../libs/format';
import { spacing } from '../../../libs/theme';
import type { SegmentInput } from '../../../types/api.generated';
import { hasTimes } from './segments';
import { toSegmentValues } from './segmentValues';

interface SegmentSummaryProps {
  segment: SegmentInput;
  end: ReactNode;
}

/** One flight as entered, without the durations that only the server can derive. */
export function SegmentSummary({
  segment,
  end,
}: SegmentSummaryProps): ReactElement {
  const { t } = useTranslation('offerEditor');
  const {
    formatDayOffset,
    formatFlightNumber,
    formatTime,
    formatWeekdayDate,
    joinFacts,
  } = useFormatters();

  function formatSchedule(): string {
    const { departDate, arriveDate } = toSegmentValues(segment);
    const dayOffset = formatDayOffset(countDaysBetween(departDate, arriveDate));
    const times = `${formatTime(segment.departAt)} – ${formatTime(
      segment.arriveAt,
    )}`;
    return joinFacts([
      formatWeekdayDate(departDate),
      dayOffset ? `${times} ${isolateLtr(dayOffset)}` : times,
    ]);
  }

  return (
    <View style={styles.row}>
      <AirlineTile airline={segment.airline} />
      <View style={styles.texts}>
        <View style={styles.route}>
          <RouteCodes
            origin={segment.from}
            destination={segment.to}
            variant="subhead"
          />
          <Text variant="footnote" color="textMuted">
            {formatFlightNumber(segment)}
          </Text>
        </View>
        <Text variant="footnote" color="textMuted">
          {hasTimes(segment) ? formatSchedule() : t('flights.noTimes')}
        </Text>
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  route: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
