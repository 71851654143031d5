import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toCalendarDate, toDeviceDate, useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';
import { useDependencies } from '../../services/dependencies';
import { PickerField, useSheet, type PickerFieldProps } from '../ui';

/** Every date is a calendar date, such as `2027-03-05`. */
interface DateFieldProps extends Omit<PickerFieldProps, 'detail' | 'onPress'> {
  onChange: (date: string) => void;
  /** The date on which the picker opens while `value` is empty. */
  initialDate: string;
  maximumDate?: string;
}

/** A field that opens the system's date picker. */
export function DateField({
  value,
  onChange,
  initialDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { DatePicker } = useDependencies();
  const { formatDate } = useFormatters();
  const { locale } = useLocale();
  const { isDark } = useTheme();
  const picker = useSheet();

  return (
    <>
      <PickerField
        icon="calendar-blank-outline"
        {...fieldProps}
        value={value && formatDate(value)}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      <DatePicker
        isOpen={picker.isOpen}
        mode="date"
        value={toDeviceDate(value || initialDate)}
        maximumDate={maximumDate ? toDeviceDate(maximumDate) : undefined}
        locale={locale}
        colorScheme={isDark ? 'dark' : 'light'}
        title={fieldProps.label}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={date => {
          picker.close();
          onChange(toCalendarDate(date));
        }}
        onCancel={picker.close}
      />
    </>
  );
}
