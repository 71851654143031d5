import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocale } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';
import type { DatePickerProps } from '../../services/datePicker.service';
import { useDependencies } from '../../services/dependencies';
import { PickerField, useSheet, type PickerFieldProps } from '../ui';

interface SystemPickerFieldProps extends Omit<PickerFieldProps, 'onPress'> {
  pickerProps: Pick<
    DatePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate'
  >;
  onConfirm: (date: Date) => void;
}

/** A field that opens the system's date or time picker. */
export function SystemPickerField({
  pickerProps,
  onConfirm,
  ...fieldProps
}: SystemPickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { DatePicker } = useDependencies();
  const { locale } = useLocale();
  const { isDark } = useTheme();
  const picker = useSheet();

  return (
    <>
      <PickerField
        {...fieldProps}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      <DatePicker
        {...pickerProps}
        isOpen={picker.isOpen}
        locale={locale}
        colorScheme={isDark ? 'dark' : 'light'}
        title={fieldProps.label}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={date => {
          picker.close();
          onConfirm(date);
        }}
        onCancel={picker.close}
      />
    </>
  );
}
