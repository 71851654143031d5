import { memo } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, opacities, radius, sizes } from '../../libs/theme';
import { Text, Touchable } from '../ui';

export const WEEK_HEIGHT = 48;
/** The grid has fixed row heights and seven columns, so its text cannot double in size. */
export const MAX_CALENDAR_FONT_SCALE = 1.5;

export type DayState =
  | 'disabled'
  | 'available'
  | 'selected'
  | 'rangeStart'
  | 'inRange'
  | 'rangeEnd';

interface DayCellProps {
  date: string;
  state: DayState;
  onPress: (date: string) => void;
}

export const DayCell = memo(function DayCellContent({
  date,
  state,
  onPress,
}: DayCellProps) {
  const styles = useStyles();
  const { formatLongDate, formatNumber } = useFormatters();
  const isSelected =
    state === 'selected' || state === 'rangeStart' || state === 'rangeEnd';
  const isInRange =
    state === 'rangeStart' || state === 'inRange' || state === 'rangeEnd';

  return (
    <Touchable
      aria-label={formatLongDate(date)}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.cell, state === 'disabled' && styles.disabled]}
    >
      {isInRange && <View style={[styles.band, styles[state]]} />}
      <View style={[styles.day, isSelected && styles.selected]}>
        <Text
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onButton' : 'text'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {formatNumber(Number(date.slice(-2)))}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: WEEK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.button },
  band: {
    position: 'absolute',
    height: sizes.touchTarget,
    backgroundColor: colors.accentTint,
  },
  rangeStart: { start: '50%', end: 0 },
  inRange: { start: 0, end: 0 },
  rangeEnd: { start: 0, end: '50%' },
}));
