import {
  findEntriesContaining,
  type SearchEntry,
} from './airportSearchEntries';
import { normalizeSearchText } from './searchText';
import type { Airport } from './types';
import { createTypoSource, getTypoFragments } from './typos';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;

/** Orders by code, metro code, whole city or country name, city prefix, then any other word. */
function findPrefixMatches(words: string[]): SearchEntry[] {
  const text = words.join(' ');
  const code = text.toUpperCase();
  const wholeName = `| ${text} |`;
  const namePrefix = `| ${text}`;
  let matches = findEntriesContaining(` ${words[0]}`);
  for (const word of words.slice(1)) {
    matches = matches.filter(entry => entry.words.includes(` ${word}`));
  }
  return [
    ...matches.filter(({ airport }) => airport.code === code),
    ...matches.filter(({ airport }) => airport.metroCode === code),
    ...matches.filter(
      ({ airport, countryNames }) =>
        airport.searchNames.includes(wholeName) ||
        countryNames.includes(wholeName),
    ),
    ...matches.filter(({ airport }) =>
      airport.searchNames.includes(namePrefix),
    ),
    ...matches,
  ];
}

/** Orders whole words of a city or country name before prefixes and other words. */
function findTypoMatches(words: string[]): SearchEntry[] {
  const sources = words.map(createTypoSource);
  const prefixPatterns = sources.map(source => new RegExp(source));
  const wholeWordPatterns = sources.map(source => new RegExp(`${source} `));
  const matches = getTypoFragments(words[0] ?? '')
    .flatMap(findEntriesContaining)
    .filter(entry => prefixPatterns.every(pattern => pattern.test(entry.words)))
    .sort((first, second) => first.rank - second.rank);
  return [
    ...matches.filter(({ airport, countryNames }) =>
      wholeWordPatterns.every(pattern =>
        pattern.test(airport.searchNames + countryNames),
      ),
    ),
    ...matches,
  ];
}

/**
 * Finds airports by code, metro code, city, airport name or country, in English or Arabic.
 * Among equally good matches, larger airports come first.
 */
export function searchAirports(query: string): Airport[] {
  const text = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
  if (text === '') {
    return [];
  }
  const words = text.split(' ');
  let matches = findPrefixMatches(words);
  if (matches.length === 0) {
    matches = findPrefixMatches([words.join('')]);
  }
  if (matches.length === 0) {
    matches = findTypoMatches(words);
  }
  return [...new Set(matches)]
    .slice(0, MAX_RESULT_COUNT)
    .map(entry => entry.airport);
}
