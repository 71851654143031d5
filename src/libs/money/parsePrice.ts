import { removeDirectionMarks } from '../format/direction';
import { normalizeDigits } from '../format/numbers';
import {
  getCurrencyPrecision,
  getCurrencySymbol,
} from '../reference/currencies';
import { compareAmounts, countFractionDigits, padFraction } from './amounts';

export type ParsedPrice =
  | { status: 'valid'; amount: string }
  | { status: 'ambiguous'; readings: [grouped: string, decimal: string] }
  | { status: 'required' | 'invalid_amount' | 'too_many_decimals' };

/** The API's limit of 12 integer digits. */
const AMOUNT_LIMIT = '1000000000000';

/**
 * An integer part that is plain, grouped in thousands by one separator, or grouped in lakhs
 * (1,85,000), followed by an optional decimal separator and fraction.
 */
const PRICE_PATTERN =
  /^(\d*|[1-9]\d{0,2}([,. ])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})(?:([.,])(\d*))?$/;

/** One separator before three digits may be a thousands or a decimal separator. */
const SINGLE_SEPARATOR_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Reduces `text` to ASCII digits and separators, without the code or symbol of `currency`. */
function normalizePriceText(text: string, currency: string): string {
  const price = normalizeDigits(removeDirectionMarks(text))
    .toUpperCase()
    .trim();
  const labels = [
    currency,
    getCurrencySymbol(currency, 'en'),
    getCurrencySymbol(currency, 'ar'),
  ];
  const label = labels.find(
    value => price.startsWith(value) || price.endsWith(value),
  );
  return price
    .replace(label ?? '', '')
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .replace(/[\s٬'’]/g, ' ')
    .trim();
}

function readAmount(price: string): string | undefined {
  const [, integer = '', groupSeparator, decimalSeparator, fraction = ''] =
    PRICE_PATTERN.exec(price) ?? [];
  const isSeparatorReused =
    groupSeparator && groupSeparator === decimalSeparator;
  if (integer + fraction === '' || isSeparatorReused) {
    return undefined;
  }
  return `${integer.replace(/^0+|\D/g, '') || '0'}.${fraction}`;
}

/** Reads a typed price into a decimal string with the precision of `currency`. */
export function parsePrice(
  text: string,
  currency: string,
  { allowZero = false }: { allowZero?: boolean } = {},
): ParsedPrice {
  const precision = getCurrencyPrecision(currency);
  const price = normalizePriceText(text, currency);
  if (price === '') {
    return { status: 'required' };
  }

  const singleSeparator = SINGLE_SEPARATOR_PATTERN.exec(price)?.[1];
  if (singleSeparator === ',' && precision >= 3) {
    return {
      status: 'ambiguous',
      readings: [price.replace(',', ''), price.replace(',', '.')],
    };
  }
  // GBP "1.250" is refused: reading it as 1.25 or as 1250 could be wrong by a factor of 1,000.
  if (singleSeparator === '.' && precision < 3) {
    return { status: 'too_many_decimals' };
  }

  const amount = readAmount(
    singleSeparator === ',' ? price.replace(',', '') : price,
  );
  if (amount === undefined || (!allowZero && !/[1-9]/.test(amount))) {
    return { status: 'invalid_amount' };
  }
  if (countFractionDigits(amount) > precision) {
    return { status: 'too_many_decimals' };
  }
  const paddedAmount = padFraction(amount, precision);
  return compareAmounts(paddedAmount, AMOUNT_LIMIT) < 0
    ? { status: 'valid', amount: paddedAmount }
    : { status: 'invalid_amount' };
}
