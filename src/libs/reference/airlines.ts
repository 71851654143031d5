import airlines from '../../../assets/data/airlines.json';
import type { Locale } from '../i18n/locale';
import { createLookup, getLocalizedName, searchRecords } from './records';
import type { Airline } from './types';

export const findAirline = createLookup<Airline>(() => airlines);

/** Returns `code` itself for an airline that is not in the data. */
export function getAirlineName(code: string, locale: Locale): string {
  const airline = findAirline(code);
  return airline ? getLocalizedName(airline, locale) : code;
}

export function searchAirlines(query: string, locale: Locale): Airline[] {
  return searchRecords<Airline>(airlines, query, locale);
}
