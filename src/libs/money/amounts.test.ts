import { compareAmounts, subtractAmounts } from './amounts';

describe('compareAmounts', () => {
  it.each([
    ['900', '1084.00', -1],
    ['18.60', '18.6', 0],
    ['999999999999.9999', '999999999999.9998', 1],
  ])('compares %s with %s', (first, second, expected) => {
    expect(compareAmounts(first, second)).toBe(expected);
  });
});

describe('subtractAmounts', () => {
  it.each([
    ['1236.00', '1084.00', '152'],
    ['0.30', '0.10', '0.2'],
    ['18.605', '18.61', '-0.005'],
    ['100', '100.00', '0'],
  ])('computes %s - %s exactly', (minuend, subtrahend, expected) => {
    expect(subtractAmounts(minuend, subtrahend)).toBe(expected);
  });
});
