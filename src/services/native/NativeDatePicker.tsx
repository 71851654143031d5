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
}: DatePickerProps): ReactElement | null {
  // Each render of a mounted picker removes the Android event listeners of all the others.
  if (!isOpen) {
    return null;
  }

  return (
    <DatePicker
      {...pickerProps}
      modal
      open
      date={value}
      theme={colorScheme}
      confirmText={confirmLabel}
      cancelText={cancelLabel}
    />
  );
}
