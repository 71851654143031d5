import {
  GENERIC_AIRPORT_WORDS,
  normalizeSearchText,
} from '../../src/libs/reference/searchText';

/** Returns a normalized name with and without its articles, spaces and abbreviations. */
function getSpellings(name: string): string[] {
  return [
    name,
    name.replace(/(^| )ال(?=\S{2})/g, '$1').replace(/^(al|el) /, ''),
    name.replace(/^st /, 'saint '),
    name.replace(/^saint /, 'st '),
    name.replaceAll(' ', ''),
  ];
}

/** Encodes `names` in the `SearchNames` format. */
export function buildSearchNames(names: (string | undefined)[]): string {
  const spellings = names
    .flatMap(name => getSpellings(normalizeSearchText(name ?? '')))
    .filter(Boolean);
  return `| ${[...new Set(spellings)].join(' | ')} |`;
}

/** Returns the distinct words of `texts` that are neither generic nor in `searchNames`. */
export function buildKeywords(
  texts: (string | undefined)[],
  searchNames: string,
): string {
  const words = normalizeSearchText(texts.join(' '))
    .split(' ')
    .flatMap(getSpellings)
    .filter(
      word =>
        !GENERIC_AIRPORT_WORDS.includes(word) &&
        !searchNames.includes(` ${word} `),
    );
  return [...new Set(words)].join(' ');
}
