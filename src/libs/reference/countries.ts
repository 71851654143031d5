import countries from '../../../assets/data/countries.json';
import type { Locale } from '../i18n/locale';
import { createLookup, getLocalizedName, searchRecords } from './records';
import type { Country } from './types';

export const findCountry = createLookup<Country>(() => countries);

export function getCountryName(code: string, locale: Locale): string {
  const country = findCountry(code);
  return country ? getLocalizedName(country, locale) : code;
}

export function searchCountries(query: string, locale: Locale): Country[] {
  return searchRecords<Country>(countries, query, locale);
}
