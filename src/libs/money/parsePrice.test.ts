import { parsePrice } from './parsePrice';

describe('parsePrice', () => {
  it.each([
    '١٢٥٠٫٥',
    '۱۲۵۰٫۵',
    '1,250.50',
    '1 250.50',
    '١٬٢٥٠٫٥٠',
    '1250,50',
    '1.250,50',
    '1\u202f250,50',
    '1’250.50',
    '١٢٥٠،٥',
    ' £1,250.50 ',
    'gbp 1250.5',
    '1250.50 GBP',
    '\u200f1250.500',
    '01250.5',
  ])('reads %j as 1250.50', text => {
    expect(parsePrice(text, 'GBP')).toEqual({
      status: 'valid',
      amount: '1250.50',
    });
  });

  it.each([
    ['GBP', '1,250', '1250.00'],
    ['GBP', '1250.', '1250.00'],
    ['GBP', '.5', '0.50'],
    ['KWD', '18.605', '18.605'],
    ['KWD', '١٬٢٥٠', '1250.000'],
    ['KWD', '0,250', '0.250'],
    ['KWD', '1,250.000', '1250.000'],
    ['JPY', '5000', '5000'],
    ['PKR', '185000.50', '185000.50'],
    ['INR', '1,85,000', '185000.00'],
    ['IQD', '950000.250', '950000.250'],
    ['IQD', '1,250,000', '1250000.000'],
    ['IDR', '12.500.000', '12500000.00'],
  ])('reads %s %s as %s', (currency, text, amount) => {
    expect(parsePrice(text, currency)).toEqual({ status: 'valid', amount });
  });

  it('gives both readings of 1,250 in a currency with three decimals', () => {
    expect(parsePrice('1,250', 'KWD')).toEqual({
      status: 'ambiguous',
      readings: ['1250', '1.250'],
    });
  });

  it.each([
    ['GBP', '10.9999'],
    ['GBP', '10.999'],
    ['GBP', '1.250'],
    ['JPY', '5000.5'],
  ])('refuses the decimals of %s %s', (currency, text) => {
    expect(parsePrice(text, currency)).toEqual({ status: 'too_many_decimals' });
  });

  it.each([
    '0',
    '0.00',
    '-5',
    '1e9',
    'NaN',
    '.',
    '12 50',
    '1,2,3',
    '1,250,50',
    '$100',
    '1000000000000',
  ])('refuses %j', text => {
    expect(parsePrice(text, 'GBP')).toEqual({ status: 'invalid_amount' });
  });

  it('requires a value', () => {
    expect(parsePrice('  ', 'GBP')).toEqual({ status: 'required' });
  });

  it('accepts zero with allowZero', () => {
    expect(parsePrice('0', 'GBP', { allowZero: true })).toEqual({
      status: 'valid',
      amount: '0.00',
    });
  });
});
