import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Text } from '../ui';
import type { CalendarMonth } from './calendarMonths';
import {
  DayCell,
  MAX_CALENDAR_FONT_SCALE,
  WEEK_HEIGHT,
  type DayState,
} from './DayCell';

const TITLE_HEIGHT = 52;

/** Calendar dates such as `2027-03-12`. A date that is not chosen is an empty string. */
export interface CalendarSelection {
  startDate: string;
  endDate: string;
  minDate: string;
  maxDate: string;
}

interface MonthGridProps {
  calendarMonth: CalendarMonth;
  selection: CalendarSelection;
  onDayPress: (date: string) => void;
}

export function getMonthGridHeight({ weeks }: CalendarMonth): number {
  return TITLE_HEIGHT + weeks.length * WEEK_HEIGHT;
}

function getDayState(
  date: string,
  { startDate, endDate, minDate, maxDate }: CalendarSelection,
): DayState {
  const hasRange = startDate !== '' && startDate < endDate;
  if (date === startDate) {
    return hasRange ? 'rangeStart' : 'selected';
  }
  if (date === endDate) {
    return hasRange ? 'rangeEnd' : 'selected';
  }
  if (date < minDate || date > maxDate) {
    return 'disabled';
  }
  return hasRange && startDate < date && date < endDate
    ? 'inRange'
    : 'available';
}

export function MonthGrid({
  calendarMonth,
  selection,
  onDayPress,
}: MonthGridProps): ReactElement {
  const { formatMonth } = useFormatters();

  return (
    <View>
      <View style={styles.title}>
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {formatMonth(calendarMonth.month)}
        </Text>
      </View>
      {calendarMonth.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                state={getDayState(date, selection)}
                onPress={onDayPress}
              />
            ) : (
              <View key={dayIndex} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    height: TITLE_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: 10,
    paddingBottom: spacing.sm,
  },
  week: { flexDirection: 'row' },
  emptyCell: { flex: 1 },
});
