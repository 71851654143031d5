import { isolateLtr } from '../../libs/format';

const NO_BREAK_SPACE = '\u00a0';
const LETTER = /\p{L}/u;
const ARABIC_CHARACTER = /\p{Script=Arabic}/u;
/** A word that contains a digit, followed by more of them or by upper-case codes. */
const DIGIT_GROUPS = /\+?\b[A-Z]*\d[A-Z\d]*(?:[ -][A-Z\d]+\b)*/g;

export function hasArabicLetters(text: string): boolean {
  return ARABIC_CHARACTER.test(text);
}

/** A text takes the direction of its first letter, as in the Unicode bidirectional algorithm. */
export function isRtlText(text: string): boolean {
  return hasArabicLetters(LETTER.exec(text)?.[0] ?? '');
}

/** Keeps a phone or account number in order and on one line. After an Arabic word, its groups would be reversed. */
export function isolateDigitGroups(text: string): string {
  return text.replace(DIGIT_GROUPS, groups =>
    /[+ -]/.test(groups)
      ? isolateLtr(groups.replaceAll(' ', NO_BREAK_SPACE))
      : groups,
  );
}
