/** The API's amounts have at most this many fraction digits. */
const SCALE = 4;

function parseScaledAmount(amount: string): bigint {
  const [integer = '', fraction = ''] = amount.split('.');
  return BigInt(integer + fraction.padEnd(SCALE, '0'));
}

/** A sort comparator for decimal strings in one currency. */
export function compareAmounts(first: string, second: string): number {
  return Math.sign(
    Number(parseScaledAmount(first) - parseScaledAmount(second)),
  );
}

/** Returns `minuend - subtrahend` as a decimal string without trailing zeros. */
export function subtractAmounts(minuend: string, subtrahend: string): string {
  const difference = parseScaledAmount(minuend) - parseScaledAmount(subtrahend);
  const sign = difference < 0 ? '-' : '';
  const digits = String(difference)
    .replace('-', '')
    .padStart(SCALE + 1, '0');
  return padFraction(
    `${sign}${digits.slice(0, -SCALE)}.${digits.slice(-SCALE)}`,
    0,
  );
}

/** Adds or removes trailing zeros to reach `precision` fraction digits. It never rounds. */
export function padFraction(amount: string, precision: number): string {
  const [integer = '', fraction = ''] = amount.split('.');
  const paddedFraction = fraction.replace(/0+$/, '').padEnd(precision, '0');
  return paddedFraction ? `${integer}.${paddedFraction}` : integer;
}

/** Counts the fraction digits of `amount`, without trailing zeros. */
export function countFractionDigits(amount: string): number {
  return padFraction(amount, 0).split('.')[1]?.length ?? 0;
}
