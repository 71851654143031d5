import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../datePicker.service';

export function NativeDatePicker({
  isOpen,
  value,
  colorScheme,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DatePickerProps): ReactElement {
  return (
    <DatePicker
      {...pickerProps}
      modal
      open={isOpen}
      date={value}
      theme={colorScheme}
      confirmText={confirmLabel}
      cancelText={cancelLabel}
    />
  );
}
