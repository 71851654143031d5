import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Text } from '../ui';
import { AirlineTile } from './AirlineTile';
import { LegPath, type LegProps } from './LegPath';
import { getLegSegments, useOfferTexts } from './useOfferTexts';

/** Above this, the two times leave too little width for the path between them. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export function LegRow(props: LegProps): ReactElement {
  const { leg, segments } = props;
  const { formatDayOffset, formatTime } = useFormatters();
  const { describeLeg } = useOfferTexts();
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const [firstSegment] = getLegSegments(leg, segments);

  return (
    <View accessible aria-label={describeLeg(leg, segments)}>
      <View style={styles.row}>
        <AirlineTile airline={firstSegment?.airline ?? ''} />
        <View style={styles.departure}>
          <Text variant="headline" isTabular>
            {formatTime(leg.departAt)}
          </Text>
          <Text variant="footnote" color="textMuted">
            {leg.from}
          </Text>
        </View>
        <View style={styles.middle}>
          {!isStacked && <LegPath {...props} />}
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
      {isStacked && <LegPath {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  departure: { minWidth: 48, alignItems: 'flex-start' },
  middle: { flex: 1 },
  arrival: { minWidth: 58, alignItems: 'flex-end' },
  arrivalTime: { flexDirection: 'row', alignItems: 'flex-start' },
});
