import { getAirports } from './airports';
import { findCountry } from './countries';
import { GENERIC_AIRPORT_WORDS, normalizeSearchText } from './searchText';
import type { Airport, SearchNames } from './types';
import { createTypoMatcher } from './typoMatcher';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;

interface SearchEntry {
  airport: Airport;
  countryNames: SearchNames;
  /** Every word that finds the airport, each between spaces. */
  words: string;
}

let searchEntries: SearchEntry[] | undefined;

function getSearchEntries(): SearchEntry[] {
  const genericWords = GENERIC_AIRPORT_WORDS.join(' ');
  searchEntries ??= getAirports().map(airport => {
    const countryNames = findCountry(airport.country)?.searchNames ?? '';
    const words = `${airport.searchNames} ${airport.keywords} ${countryNames} ${genericWords} `;
    return { airport, countryNames, words };
  });
  return searchEntries;
}

/** Orders by code, metro code, whole city or country name, city prefix, then any other word. */
function findPrefixMatches(text: string): SearchEntry[] {
  const code = text.toUpperCase();
  const wholeName = `| ${text} |`;
  const namePrefix = `| ${text}`;
  let matches = getSearchEntries();
  for (const word of text.split(' ')) {
    const wordPrefix = ` ${word}`;
    matches = matches.filter(entry => entry.words.includes(wordPrefix));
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

/** Orders whole words of a city name first, then any other whole words, then prefixes. */
function findTypoMatches(text: string): SearchEntry[] {
  const createMatcher = (isWholeWord: boolean) => {
    const matchers = text
      .split(' ')
      .map(word => createTypoMatcher(word, { isWholeWord }));
    return (words: string) => matchers.every(isMatch => isMatch(words));
  };
  const hasPrefixes = createMatcher(false);
  const hasWholeWords = createMatcher(true);
  const matches = getSearchEntries().filter(entry => hasPrefixes(entry.words));
  return [
    ...matches.filter(entry =>
      hasWholeWords(entry.airport.searchNames + entry.countryNames),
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
  let matches = findPrefixMatches(text);
  if (matches.length === 0 && text.includes(' ')) {
    matches = findPrefixMatches(text.replaceAll(' ', ''));
  }
  if (matches.length === 0) {
    matches = findTypoMatches(text);
  }
  return [...new Set(matches)]
    .slice(0, MAX_RESULT_COUNT)
    .map(entry => entry.airport);
}
