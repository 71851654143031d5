import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate, toDeviceDate, useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';
import { useDependencies } from '../../services/dependencies';
import { PickerField, useSheet, type PickerFieldProps } from '../ui';

/** Times are picked on a day without a clock change, on which every time exists. */
const TIME_PICKER_DATE = '2024-01-10';

interface DateTimeFieldProps
  extends Omit<PickerFieldProps, 'value' | 'onPress'> {
  mode: 'date' | 'time';
  /** `2027-03-12` or `13:40`, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  /** The value that the picker opens on while `value` is empty. */
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** A calendar date or a time of day, chosen in the system picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { isDark } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const { DatePicker } = useDependencies();
  const picker = useSheet();
  const isDate = mode === 'date';
  const toDateValue = (text: string) =>
    isDate ? text : `${TIME_PICKER_DATE}T${text}`;
  const formatValue = isDate ? formatDate : formatTime;

  function handleConfirm(date: Date): void {
    picker.close();
    onChange(isDate ? toCalendarDate(date) : moment(date).format('HH:mm'));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={value ? formatValue(toDateValue(value)) : undefined}
        onPress={picker.open}
      />
      <DatePicker
        isOpen={picker.isOpen}
        mode={mode}
        value={toDeviceDate(toDateValue(value || initialValue))}
        minimumDate={minimumDate ? toDeviceDate(minimumDate) : undefined}
        maximumDate={maximumDate ? toDeviceDate(maximumDate) : undefined}
        locale={locale}
        colorScheme={isDark ? 'dark' : 'light'}
        title={fieldProps.label}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
        onConfirm={handleConfirm}
        onCancel={picker.close}
      />
    </>
  );
}
