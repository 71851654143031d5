/** Writes the app's copy of the server's reference data, with precomputed search terms. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import type {
  Airline,
  AirportRow,
  Country,
  Currency,
} from '../../src/libs/reference/types';
import aliases from './aliases.json';
import currencyNames from './currency-names.json';
import { buildKeywords, buildSearchNames } from './searchTerms';

const SOURCE_DIRECTORY = 'server/internal/reference/data';
const OUTPUT_DIRECTORY = 'assets/data';

interface SourceAirport {
  iata: string;
  metroCode?: string;
  country: string;
  name: string;
  nameAr?: string;
  city: string;
  cityAr?: string;
  timeZone: string;
}

interface SourceAirline {
  iata: string;
  name: string;
  nameAr?: string;
}

interface SourceCountry {
  alpha2: string;
  alpha3: string;
  name: string;
  nameAr: string;
  currency: string | null;
}

type SourceCurrency = Pick<Currency, 'precision' | 'symbol' | 'symbolAr'>;

const airportAliases: Record<string, string[]> = aliases.airports;
const countryAliases: Record<string, string[]> = aliases.countries;

function readRows<Row>(fileName: string): Row[] {
  return JSON.parse(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8'));
}

/** Writes one row per line, which keeps diffs readable. */
function writeRows(fileName: string, rows: unknown[]): void {
  const lines = rows.map(row => JSON.stringify(row)).join(',\n');
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `[\n${lines}\n]\n`);
}

function buildAirportRow(airport: SourceAirport): AirportRow {
  const {
    iata,
    metroCode = '',
    country,
    name,
    nameAr = '',
    city,
    cityAr = '',
  } = airport;
  const searchNames = buildSearchNames([
    city,
    cityAr,
    ...(airportAliases[iata] ?? []),
  ]);
  const keywords = buildKeywords([iata, metroCode, name, nameAr], searchNames);
  return [
    iata,
    metroCode,
    country,
    name,
    nameAr,
    city,
    cityAr,
    searchNames,
    keywords,
    airport.timeZone,
  ];
}

function buildAirline({ iata, name, nameAr }: SourceAirline): Airline {
  return {
    code: iata,
    name,
    nameAr,
    searchNames: buildSearchNames([name, nameAr]),
  };
}

function buildCountry(country: SourceCountry): Country {
  const { alpha2, alpha3, name, nameAr, currency } = country;
  const searchNames = buildSearchNames([
    name,
    nameAr,
    alpha3,
    ...(countryAliases[alpha2] ?? []),
  ]);
  return { code: alpha2, name, nameAr, currency, searchNames };
}

function buildCurrencies(): Currency[] {
  const table: Record<string, SourceCurrency> = JSON.parse(
    execFileSync('go', ['-C', 'server', 'run', './tools/currencytable'], {
      encoding: 'utf8',
    }),
  );
  return Object.entries(currencyNames).map(([code, [name = code, nameAr]]) => {
    const source = table[code];
    if (!source) {
      throw new Error(`currency ${code} is not in the server's currency table`);
    }
    // CLDR's Arabic symbols in Latin script ("UK£") are reordered by bidirectional layout.
    const symbolAr = /\p{Script=Arabic}/u.test(source.symbolAr)
      ? source.symbolAr.replace(/\.?\u200f?$/, '')
      : source.symbol;
    const searchNames = buildSearchNames([code, name, nameAr]);
    return { code, name, nameAr, ...source, symbolAr, searchNames };
  });
}

writeRows(
  'airports.json',
  readRows<SourceAirport>('airports.json').map(buildAirportRow),
);
writeRows(
  'airlines.json',
  readRows<SourceAirline>('airlines.json').map(buildAirline),
);
writeRows(
  'countries.json',
  readRows<SourceCountry>('countries.json').map(buildCountry),
);
writeRows('currencies.json', buildCurrencies());
