import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeFieldProps } from '../../../components/pickers/pickerProps';
import {
  PickerField,
  SearchSheet,
  useSheet,
  type SearchOption,
  type SearchSection,
} from '../../../components/ui';
import { normalizeDigits } from '../../../libs/format';
import { useLocale } from '../../../libs/i18n';
import {
  findAirline,
  getAirlineName,
  searchAirlines,
} from '../../../libs/reference';

// prettier-ignore
const COMMON_AIRLINE_CODES = ['EK', 'SV', 'QR', 'EY', 'TK', 'MS', 'GF', 'FZ', 'XY', 'KU', 'RJ', 'BA'];
const AIRLINE_CODE_PATTERN = /^[A-Z\d]{2}$/;

export function AirlineField({
  value,
  onChange,
  ...fieldProps
}: Omit<CodeFieldProps, 'pickerTitle'>): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { locale } = useLocale();
  const picker = useSheet();

  function toOption(code: string): SearchOption {
    return { value: code, code, label: getAirlineName(code, locale) };
  }

  function getSections(query: string): SearchSection[] {
    if (!query) {
      return [
        {
          title: t('airline.common'),
          data: COMMON_AIRLINE_CODES.map(toOption),
        },
      ];
    }
    const options = searchAirlines(query, locale).map(airline =>
      toOption(airline.code),
    );
    const code = normalizeDigits(query).toUpperCase();
    if (AIRLINE_CODE_PATTERN.test(code) && !findAirline(code)) {
      options.push({ value: code, code, label: t('airline.useCode') });
    }
    return [{ data: options }];
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        hasChevron
        value={value ? getAirlineName(value, locale) : undefined}
        onPress={picker.open}
      />
      <SearchSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={fieldProps.label}
        searchLabel={t('airline.search')}
        emptyMessage={t('airline.empty')}
        getSections={getSections}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
