import airportRows from '../../../assets/data/airports.json';
import type { Locale } from '../i18n/locale';
import { createLookup, getLocalizedName } from './records';
import type { Airport, AirportRow } from './types';

let airports: Airport[] | undefined;

/** Returns every airport, largest first. The rows are decoded on first use. */
export function getAirports(): Airport[] {
  airports ??= (airportRows as AirportRow[]).map(row => ({
    code: row[0],
    metroCode: row[1],
    country: row[2],
    name: row[3],
    nameAr: row[4],
    city: row[5],
    cityAr: row[6],
    searchNames: row[7],
    keywords: row[8],
    timeZone: row[9],
  }));
  return airports;
}

export const findAirport = createLookup(getAirports);

/** Returns `airportCode` itself for an unknown airport. */
export function getCityName(airportCode: string, locale: Locale): string {
  const airport = findAirport(airportCode);
  return (locale === 'ar' && airport?.cityAr) || airport?.city || airportCode;
}

export function getAirportName(airportCode: string, locale: Locale): string {
  const airport = findAirport(airportCode);
  return airport ? getLocalizedName(airport, locale) : airportCode;
}

/**
 * Returns the name to show after the city: "Heathrow" for "London Heathrow Airport", and an empty
 * string for "Istanbul Airport".
 */
export function getShortAirportName(
  airportCode: string,
  locale: Locale,
): string {
  const name = getAirportName(airportCode, locale).replace(
    /^مطار | Airport$/,
    '',
  );
  const city = getCityName(airportCode, locale);
  if (name === city) {
    return '';
  }
  return name.startsWith(`${city} `) ? name.slice(city.length + 1) : name;
}
