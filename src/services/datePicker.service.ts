import type { ComponentType } from 'react';

/** Props of the modal system picker. Every `Date` is in the device's time zone. */
export interface DatePickerProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A language code, such as `en` or `ar`. */
  locale: string;
  colorScheme: 'light' | 'dark';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
