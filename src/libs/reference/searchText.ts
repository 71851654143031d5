/** Words that match every airport, so that "dubai airport" finds what "dubai" finds. */
export const GENERIC_AIRPORT_WORDS = [
  'airport',
  'international',
  'intl',
  'مطار',
  'الدولي',
  'دولي',
];

/** Accents, Arabic vowel marks and hamza, tatweel, invisible marks and apostrophes. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f'’‘ʻʼ`]/g;

/** Letters that Unicode does not decompose, and Arabic letters that are spelled interchangeably. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
  غ: 'ج',
  گ: 'ج',
  چ: 'ج',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Reduces `text` to lower-case words without accents or spelling variants, one space apart. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^a-z0-9ء-ي]+/g, ' ')
    .trim();
}
