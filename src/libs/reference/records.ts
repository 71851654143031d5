import type { Locale } from '../i18n/locale';
import { normalizeSearchText } from './searchText';
import type { NamedRecord } from './types';

/** Returns a function that finds a record by code. It builds its map on first use. */
export function createLookup<Item extends NamedRecord>(
  getRecords: () => Item[],
): (code: string) => Item | undefined {
  let recordsByCode: Map<string, Item> | undefined;
  return code => {
    recordsByCode ??= new Map(
      getRecords().map(record => [record.code, record]),
    );
    return recordsByCode.get(code);
  };
}

/** Falls back to the English name where the data has no Arabic one. */
export function getLocalizedName(record: NamedRecord, locale: Locale): string {
  return (locale === 'ar' && record.nameAr) || record.name;
}

/**
 * Returns the records that match every word of `query`: an exact code first, then whole names,
 * then name prefixes, each in the alphabetical order of `locale`. An empty query matches all.
 */
export function searchRecords<Item extends NamedRecord>(
  records: Item[],
  query: string,
  locale: Locale,
): Item[] {
  const text = normalizeSearchText(query);
  const code = text.toUpperCase();
  const words = text.split(' ');
  const { compare } = new Intl.Collator(locale);
  const matches = records
    .filter(record =>
      words.every(word => record.searchNames.includes(` ${word}`)),
    )
    .sort((first, second) =>
      compare(
        getLocalizedName(first, locale),
        getLocalizedName(second, locale),
      ),
    );
  return [
    ...new Set([
      ...records.filter(record => record.code === code),
      ...matches.filter(record => record.searchNames.includes(`| ${text} |`)),
      ...matches.filter(record => record.searchNames.includes(`| ${text}`)),
      ...matches,
    ]),
  ];
}
