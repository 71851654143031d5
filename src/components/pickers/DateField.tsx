import type { ReactElement } from 'react';
import { toCalendarDate, toDeviceDate, useFormatters } from '../../libs/format';
import type { PickerFieldProps } from '../ui';
import { SystemPickerField } from './SystemPickerField';

/** Every date is a calendar date, such as `2027-03-05`. */
interface DateFieldProps extends Omit<PickerFieldProps, 'onPress'> {
  onChange: (date: string) => void;
  /** The date on which the picker opens while `value` is empty. */
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  initialDate,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatters();

  return (
    <SystemPickerField
      icon="calendar-blank-outline"
      {...fieldProps}
      value={value && formatDate(value)}
      pickerProps={{
        mode: 'date',
        value: toDeviceDate(value || initialDate),
        minimumDate: minimumDate ? toDeviceDate(minimumDate) : undefined,
        maximumDate: maximumDate ? toDeviceDate(maximumDate) : undefined,
      }}
      onConfirm={date => onChange(toCalendarDate(date))}
    />
  );
}
