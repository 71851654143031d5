import type { Locale } from '../i18n/locale';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  ar: { group: '٬', decimal: '٫' },
};

/** Replaces the ASCII digits in `text` with the digits of `locale`. */
export function localizeDigits(text: string, locale: Locale): string {
  return locale === 'ar'
    ? text.replace(/\d/g, digit => ARABIC_INDIC_DIGITS.charAt(Number(digit)))
    : text;
}

/** Replaces the Arabic-Indic and Persian digits in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit => String(PERSIAN_DIGITS.indexOf(digit)));
}

/** Groups thousands and localizes digits. A decimal string keeps its fraction unchanged. */
export function formatNumber(
  value: number | string,
  locale: Locale,
  groupSeparator = SEPARATORS[locale].group,
): string {
  const { decimal } = SEPARATORS[locale];
  const [integer = '', fraction] = String(value).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return localizeDigits(
    fraction ? groupedInteger + decimal + fraction : groupedInteger,
    locale,
  );
}
