import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import {
  findAirport,
  getAirportName,
  getCountryName,
  searchAirports,
} from '../../libs/reference';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { airportChosen } from '../../store/recentAirports.slice';
import { SearchSheet, type SearchOption, type SearchSection } from '../ui';
import type { CodePickerProps } from './pickerProps';

// prettier-ignore
const SUGGESTED_AIRPORT_CODES = ['DXB', 'JED', 'RUH', 'CAI', 'IST', 'LHR', 'DOH', 'KWI', 'AMM'];

export function AirportPicker({
  onChange,
  ...sheetProps
}: CodePickerProps): ReactElement {
  const { t } = useTranslation('components');
  const { locale } = useLocale();
  const { formatCity, joinFacts } = useFormatters();
  const dispatch = useAppDispatch();
  const recentCodes = useAppSelector(state => state.recentAirports.codes);

  function toOption(code: string): SearchOption {
    const countryName = getCountryName(
      findAirport(code)?.country ?? '',
      locale,
    );
    return {
      value: code,
      code,
      label: formatCity(code),
      description: joinFacts([getAirportName(code, locale), countryName]),
    };
  }

  function getSections(query: string): SearchSection[] {
    if (query) {
      return [
        { data: searchAirports(query).map(({ code }) => toOption(code)) },
      ];
    }
    const suggestedCodes = SUGGESTED_AIRPORT_CODES.filter(
      code => !recentCodes.includes(code),
    );
    return [
      { title: t('airportPicker.recent'), data: recentCodes.map(toOption) },
      {
        title: t('airportPicker.suggested'),
        data: suggestedCodes.map(toOption),
      },
    ];
  }

  return (
    <SearchSheet
      {...sheetProps}
      searchLabel={t('airportPicker.search')}
      emptyMessage={t('airportPicker.empty')}
      getSections={getSections}
      onChange={code => {
        dispatch(airportChosen(code));
        onChange(code);
      }}
    />
  );
}
