import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween, useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Calendar } from '../calendar/Calendar';
import { Button, FieldError, Footer, FullSheet, OptionCard, Text } from '../ui';
import {
  selectTripDate,
  type DateTarget,
  type TripDates,
} from './selectTripDate';
import type { DateLimits } from './tripValues';

interface TripDatesPickerProps {
  dates: TripDates;
  isOneWay: boolean;
  initialTarget: DateTarget;
  departLimits: DateLimits;
  maxReturnDate: string;
  onChange: (dates: TripDates) => void;
  onClose: () => void;
}

export function TripDatesSheet({
  isOpen,
  ...pickerProps
}: TripDatesPickerProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('newRequest');

  return (
    <FullSheet
      isOpen={isOpen}
      onClose={pickerProps.onClose}
      title={t('dates.title')}
    >
      <TripDatesPicker {...pickerProps} />
    </FullSheet>
  );
}

function TripDatesPicker({
  dates,
  isOneWay,
  initialTarget,
  departLimits,
  maxReturnDate,
  onChange,
  onClose,
}: TripDatesPickerProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'trip', 'common', 'errors']);
  const { formatDateRange, formatWeekdayDate } = useFormatters();
  const [target, setTarget] = useState(initialTarget);
  const { departDate } = dates;
  const returnDate = isOneWay ? '' : dates.returnDate;
  const isReversed = returnDate !== '' && returnDate < departDate;
  const isComplete =
    departDate !== '' && (isOneWay || returnDate >= departDate);

  function handleDayPress(date: string): void {
    const { target: nextTarget, ...nextDates } = selectTripDate(
      { ...dates, target },
      date,
    );
    setTarget(isOneWay ? 'depart' : nextTarget);
    onChange(nextDates);
  }

  const describeDate = (date: string) =>
    date ? formatWeekdayDate(date) : t('dates.placeholder');

  return (
    <>
      {!isOneWay && (
        <View role="radiogroup" style={styles.targets}>
          <OptionCard
            icon="airplane-takeoff"
            label={t('dates.depart')}
            description={describeDate(departDate)}
            isSelected={target === 'depart'}
            onPress={() => setTarget('depart')}
            style={styles.target}
          />
          <OptionCard
            icon="airplane-landing"
            label={t('dates.return')}
            description={describeDate(returnDate)}
            isSelected={target !== 'depart'}
            onPress={() => setTarget('return')}
            style={styles.target}
          />
        </View>
      )}
      <Calendar
        selection={{
          startDate: departDate,
          endDate: returnDate,
          minDate: departLimits.minDate,
          maxDate: target === 'depart' ? departLimits.maxDate : maxReturnDate,
        }}
        onDayPress={handleDayPress}
      />
      <Footer>
        {isReversed && (
          <FieldError message={t('errors:field.return_before_depart')} />
        )}
        <View style={styles.footerRow}>
          {isComplete && (
            <View style={styles.footerItem}>
              <Text weight="semibold">
                {formatDateRange(departDate, returnDate)}
              </Text>
              <Text variant="footnote" color="textMuted">
                {isOneWay
                  ? t('trip:oneWay')
                  : t('trip:nights', {
                      count: countDaysBetween(departDate, returnDate),
                    })}
              </Text>
            </View>
          )}
          <Button
            label={t('common:done')}
            variant={isComplete ? 'primary' : 'subtle'}
            onPress={onClose}
            style={styles.footerItem}
          />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  targets: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  target: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footerItem: { flex: 1 },
});
