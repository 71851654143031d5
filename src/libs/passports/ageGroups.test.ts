import { buildTrip } from '../../../dev/testing/fixtures/market';
import { getAgeGroup, listAgeGroups } from './ageGroups';

describe('getAgeGroup', () => {
  it.each([
    ['2025-03-20', '2027-03-19', 'infant'],
    ['2025-03-19', '2027-03-19', 'child'],
    ['2015-03-20', '2027-03-19', 'child'],
    ['2015-03-19', '2027-03-19', 'adult'],
    ['2024-02-29', '2026-02-28', 'infant'],
    ['2024-02-29', '2026-03-01', 'child'],
  ])('maps birth date %s on %s to %s', (birthDate, date, expected) => {
    expect(getAgeGroup(birthDate, date)).toBe(expected);
  });
});

describe('listAgeGroups', () => {
  it('lists adults, then children, then infants', () => {
    const trip = buildTrip({ adults: 2, children: 1, infants: 1 });

    expect(listAgeGroups(trip)).toEqual(['adult', 'adult', 'child', 'infant']);
  });
});
