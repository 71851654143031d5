import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, countDaysBetween, useFormatters } from '../../libs/format';
import { PickerField, useSheet } from '../ui';
import type { DateTarget } from './selectTripDate';
import { TripDatesSheet } from './TripDatesSheet';
import { MAX_DAYS_AHEAD, type DateLimits, type TripValues } from './tripValues';

interface TripDatesFieldsProps {
  departLimits: DateLimits;
}

export function TripDatesFields({
  departLimits,
}: TripDatesFieldsProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'trip']);
  const { formatWeekdayDate, joinFacts } = useFormatters();
  const isOneWay = useWatch<TripValues, 'isOneWay'>({ name: 'isOneWay' });
  const { field: departField, fieldState: departState } = useController<
    TripValues,
    'departDate'
  >({ name: 'departDate' });
  const { field: returnField, fieldState: returnState } = useController<
    TripValues,
    'returnDate'
  >({ name: 'returnDate' });
  const sheet = useSheet();
  const [initialTarget, setInitialTarget] = useState<DateTarget>('depart');

  const departDate = departField.value;
  const returnDate = returnField.value;
  const nightCount =
    departDate && returnDate ? countDaysBetween(departDate, returnDate) : 0;

  function openCalendar(target: DateTarget): void {
    setInitialTarget(target);
    sheet.open();
  }

  return (
    <View style={styles.row}>
      <PickerField
        icon="calendar-blank-outline"
        label={t('dates.depart')}
        placeholder={t('dates.placeholder')}
        value={departDate && formatWeekdayDate(departDate)}
        error={departState.error?.message}
        onPress={() => openCalendar('depart')}
        style={styles.field}
      />
      {!isOneWay && (
        <PickerField
          icon="calendar-blank-outline"
          label={joinFacts([
            t('dates.return'),
            nightCount > 0 && t('trip:nights', { count: nightCount }),
          ])}
          placeholder={t('dates.placeholder')}
          value={returnDate && formatWeekdayDate(returnDate)}
          error={returnState.error?.message}
          onPress={() => openCalendar('return')}
          style={styles.field}
        />
      )}
      <TripDatesSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        dates={{ departDate, returnDate }}
        isOneWay={isOneWay}
        initialTarget={initialTarget}
        departLimits={departLimits}
        maxReturnDate={addDays(
          departDate || departLimits.minDate,
          MAX_DAYS_AHEAD,
        )}
        onChange={dates => {
          departField.onChange(dates.departDate);
          returnField.onChange(dates.returnDate);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Narrow screens stack the two fields.
  field: { flexGrow: 1, flexBasis: 160 },
});
