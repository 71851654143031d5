import type { ReactElement } from 'react';
import { useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { getShortAirportName } from '../../libs/reference';
import { PickerField, useSheet } from '../ui';
import { AirportPicker } from './AirportPicker';
import type { CodeFieldProps } from './pickerProps';

interface AirportFieldProps extends CodeFieldProps {
  /** Omits the airport's name, for a half-width field. */
  isCompact?: boolean;
}

export function AirportField({
  value,
  onChange,
  pickerTitle,
  isCompact = false,
  ...fieldProps
}: AirportFieldProps): ReactElement {
  const { locale } = useLocale();
  const { formatCity, joinFacts } = useFormatters();
  const picker = useSheet();

  return (
    <>
      <PickerField
        {...fieldProps}
        value={value ? formatCity(value) : undefined}
        detail={
          value
            ? joinFacts([
                !isCompact && getShortAirportName(value, locale),
                value,
              ])
            : undefined
        }
        onPress={picker.open}
      />
      <AirportPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={pickerTitle ?? fieldProps.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
