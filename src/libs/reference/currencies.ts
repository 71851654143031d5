import currencies from '../../../assets/data/currencies.json';
import type { Locale } from '../i18n/locale';
import { findCountry } from './countries';
import { createLookup, getLocalizedName, searchRecords } from './records';
import type { Currency } from './types';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_PRECISION = 2;

const findCurrency = createLookup<Currency>(() => currencies);

export function getCountryCurrency(countryCode: string | undefined): string {
  return findCountry(countryCode ?? '')?.currency ?? DEFAULT_CURRENCY;
}

export function getCurrencyName(code: string, locale: Locale): string {
  const currency = findCurrency(code);
  return currency ? getLocalizedName(currency, locale) : code;
}

/** Returns the ISO 4217 number of fraction digits, which differs from Intl's for PKR, IQD and others. */
export function getCurrencyPrecision(code: string): number {
  return findCurrency(code)?.precision ?? DEFAULT_PRECISION;
}

export function getCurrencySymbol(code: string, locale: Locale): string {
  const currency = findCurrency(code);
  return (locale === 'ar' ? currency?.symbolAr : currency?.symbol) ?? code;
}

export function searchCurrencies(query: string, locale: Locale): Currency[] {
  return searchRecords<Currency>(currencies, query, locale);
}
