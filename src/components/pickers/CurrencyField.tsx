import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../libs/i18n';
import { getCurrencyName, searchCurrencies } from '../../libs/reference';
import {
  PickerField,
  SearchSheet,
  useSheet,
  type SearchOption,
  type SearchSection,
} from '../ui';
import type { CodeFieldProps } from './pickerProps';

const COMMON_CURRENCY_CODES = ['AED', 'SAR', 'USD', 'EUR', 'GBP'];

interface CurrencyFieldProps extends CodeFieldProps {
  /** Omits the currency's name, for a narrow field. */
  isCompact?: boolean;
}

export function CurrencyField({
  value,
  onChange,
  pickerTitle,
  isCompact = false,
  ...fieldProps
}: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation('components');
  const { locale } = useLocale();
  const picker = useSheet();

  function toOption(code: string): SearchOption {
    return { value: code, code, label: getCurrencyName(code, locale) };
  }

  function getSections(query: string): SearchSection[] {
    const codes = searchCurrencies(query, locale).map(({ code }) => code);
    if (query) {
      return [{ data: codes.map(toOption) }];
    }
    const otherCodes = codes.filter(
      code => !COMMON_CURRENCY_CODES.includes(code),
    );
    return [
      {
        title: t('currencyPicker.common'),
        data: COMMON_CURRENCY_CODES.map(toOption),
      },
      { title: t('currencyPicker.other'), data: otherCodes.map(toOption) },
    ];
  }

  return (
    <>
      <PickerField
        hasChevron
        {...fieldProps}
        value={value ?? undefined}
        detail={
          value && !isCompact ? getCurrencyName(value, locale) : undefined
        }
        onPress={picker.open}
      />
      <SearchSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={pickerTitle ?? fieldProps.label}
        searchLabel={t('currencyPicker.search')}
        emptyMessage={t('currencyPicker.empty')}
        getSections={getSections}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
