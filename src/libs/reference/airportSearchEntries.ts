import { getAirports } from './airports';
import { findCountry } from './countries';
import { GENERIC_AIRPORT_WORDS } from './searchText';
import type { Airport, SearchNames } from './types';

export interface SearchEntry {
  airport: Airport;
  /** The airport's position by size, from 0 for the largest. */
  rank: number;
  countryNames: SearchNames;
  /** Every word that finds the airport, each between spaces. */
  words: string;
}

let allEntries: SearchEntry[] | undefined;
const entriesByFragment = new Map<string, SearchEntry[]>();

function createEntries(): SearchEntry[] {
  const genericWords = GENERIC_AIRPORT_WORDS.join(' ');
  return getAirports().map((airport, rank) => {
    const countryNames = findCountry(airport.country)?.searchNames ?? '';
    const words = `${airport.searchNames} ${airport.keywords} ${countryNames} ${genericWords} `;
    return { airport, rank, countryNames, words };
  });
}

/**
 * Returns the entries whose words contain `fragment`, largest airport first. Each result is cached
 * and narrows that of the fragment one character shorter, so a keystroke scans few entries.
 */
export function findEntriesContaining(fragment: string): SearchEntry[] {
  if (fragment === '') {
    allEntries ??= createEntries();
    return allEntries;
  }
  let entries = entriesByFragment.get(fragment);
  if (!entries) {
    entries = findEntriesContaining(fragment.slice(0, -1)).filter(entry =>
      entry.words.includes(fragment),
    );
    entriesByFragment.set(fragment, entries);
  }
  return entries;
}
