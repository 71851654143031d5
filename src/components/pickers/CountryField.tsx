import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../libs/i18n';
import { getCountryName, searchCountries } from '../../libs/reference';
import { PickerField, SearchSheet, useSheet, type SearchSection } from '../ui';
import type { CodeFieldProps } from './pickerProps';

export function CountryField({
  value,
  onChange,
  pickerTitle,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation('components');
  const { locale } = useLocale();
  const picker = useSheet();

  function getSections(query: string): SearchSection[] {
    const options = searchCountries(query, locale).map(({ code }) => ({
      value: code,
      code,
      label: getCountryName(code, locale),
    }));
    return [{ data: options }];
  }

  return (
    <>
      <PickerField
        hasChevron
        {...fieldProps}
        value={value ? getCountryName(value, locale) : undefined}
        onPress={picker.open}
      />
      <SearchSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={pickerTitle ?? fieldProps.label}
        searchLabel={t('countryPicker.search')}
        emptyMessage={t('countryPicker.empty')}
        getSections={getSections}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
