import { buildOffer } from '../../../dev/testing/fixtures/market';
import { expiresSoonAfter, getLastFlightDate } from './travelDates';

describe('getLastFlightDate', () => {
  it("returns the return flight's local departure date", () => {
    expect(getLastFlightDate(buildOffer())).toBe('2027-03-19');
  });
});

describe('expiresSoonAfter', () => {
  it.each([
    ['', false],
    ['2027-03-18', false],
    ['2027-03-19', true],
    ['2027-09-18', true],
    ['2027-09-19', false],
  ])(
    'maps expiry %j to %s for a last flight on 2027-03-19',
    (expiry, expected) => {
      expect(expiresSoonAfter(expiry, '2027-03-19')).toBe(expected);
    },
  );
});
