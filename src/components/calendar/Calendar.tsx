import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { parseDateValue } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { createStyles, spacing } from '../../libs/theme';
import { Text } from '../ui';
import {
  buildCalendarMonth,
  getMonth,
  listMonths,
  listWeekDates,
} from './calendarMonths';
import { MAX_CALENDAR_FONT_SCALE } from './DayCell';
import {
  getMonthGridHeight,
  MonthGrid,
  type CalendarSelection,
} from './MonthGrid';

/** Leaves seven 44 pt columns on a 320 pt screen. */
const GRID_PADDING = 6;

interface CalendarProps {
  selection: CalendarSelection;
  onDayPress: (date: string) => void;
}

/** A scrolling list of month grids that opens at the month of `selection.startDate`. */
export function Calendar({
  selection,
  onDayPress,
}: CalendarProps): ReactElement {
  const styles = useStyles();
  const { locale } = useLocale();
  const { minDate, maxDate, startDate } = selection;
  const months = useMemo(
    () =>
      listMonths(minDate, maxDate).map(month =>
        buildCalendarMonth(month, locale),
      ),
    [minDate, maxDate, locale],
  );
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      months.findIndex(({ month }) => month === getMonth(startDate)),
    ),
  );
  const monthHeights = months.map(getMonthGridHeight);

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {listWeekDates(minDate, locale).map(date => (
          <Text
            key={date}
            variant="caption"
            weight="semibold"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.weekday}
          >
            {parseDateValue(date).locale(locale).format('ddd')}
          </Text>
        ))}
      </View>
      <FlatList
        data={months}
        extraData={selection}
        keyExtractor={({ month }) => month}
        initialNumToRender={3}
        windowSize={5}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({
          index,
          length: monthHeights[index] ?? 0,
          offset: monthHeights
            .slice(0, index)
            .reduce((sum, height) => sum + height, 0),
        })}
        contentContainerStyle={styles.months}
        renderItem={({ item }) => (
          <MonthGrid
            calendarMonth={item}
            selection={selection}
            onDayPress={onDayPress}
          />
        )}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekdays: {
    flexDirection: 'row',
    paddingHorizontal: GRID_PADDING,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  weekday: { flex: 1 },
  months: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.lg },
}));
