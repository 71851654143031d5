import type { TFunction } from 'i18next';
import type { Locale } from '../i18n/locale';
import { countFractionDigits, padFraction } from '../money/amounts';
import {
  getCurrencyPrecision,
  getCurrencySymbol,
} from '../reference/currencies';
import { isolateRtl } from './direction';
import { formatNumber } from './numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const NO_BREAK_SPACE = '\u00a0';

export interface NumberFormatters {
  /** "1,250" */
  formatNumber(value: number | string): string;
  /** "£1,084", "£1,084.50" or "KWD 18.605" */
  formatPrice(amount: string, currency: string): string;
  /** "240 KB" or "1.5 MB" */
  formatFileSize(byteCount: number): string;
}

export function createNumberFormatters(
  t: TFunction,
  locale: Locale,
): NumberFormatters {
  function formatPrice(amount: string, currency: string): string {
    const precision =
      countFractionDigits(amount) === 0 ? 0 : getCurrencyPrecision(currency);
    // The Arabic separators look alike, so three decimals could be read as a thousands group.
    const groupSeparator =
      locale === 'ar' && getCurrencyPrecision(currency) === 3
        ? NO_BREAK_SPACE
        : undefined;
    const number = formatNumber(
      padFraction(amount, precision),
      locale,
      groupSeparator,
    );
    const symbol = getCurrencySymbol(currency, locale);
    if (locale === 'ar') {
      return isolateRtl(number + NO_BREAK_SPACE + symbol);
    }
    return /[A-Z]$/.test(symbol)
      ? symbol + NO_BREAK_SPACE + number
      : symbol + number;
  }

  function formatFileSize(byteCount: number): string {
    return byteCount < MEGABYTE
      ? t('format.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
      : t('format.megabytes', {
          size: Number((byteCount / MEGABYTE).toFixed(1)),
        });
  }

  return {
    formatNumber: value => formatNumber(value, locale),
    formatPrice,
    formatFileSize,
  };
}
