import moment from 'moment';
import type { ReactElement } from 'react';
import { localizeDigits, toDeviceDate } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import type { PickerFieldProps } from '../ui';
import { SystemPickerField } from './SystemPickerField';

/** A day without a clock change, so that every time exists in the device's time zone. */
const PICKER_DATE = '2024-01-10';

/** Every time is a time of day, such as `13:40`. */
interface TimeFieldProps extends Omit<PickerFieldProps, 'onPress'> {
  onChange: (time: string) => void;
  /** The time at which the picker opens while `value` is empty. */
  initialTime: string;
}

export function TimeField({
  value,
  onChange,
  initialTime,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { locale } = useLocale();

  return (
    <SystemPickerField
      {...fieldProps}
      value={value && localizeDigits(value, locale)}
      pickerProps={{
        mode: 'time',
        value: toDeviceDate(`${PICKER_DATE}T${value || initialTime}`),
      }}
      onConfirm={date => onChange(moment(date).format('HH:mm'))}
    />
  );
}
