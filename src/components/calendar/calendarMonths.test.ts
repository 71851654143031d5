import { buildCalendarMonth, listMonths } from './calendarMonths';

describe('listMonths', () => {
  it('includes both ends across a new year', () => {
    expect(listMonths('2027-11-30', '2028-01-01')).toEqual([
      '2027-11',
      '2027-12',
      '2028-01',
    ]);
  });
});

describe('buildCalendarMonth', () => {
  it.each([
    ['en', 0],
    ['ar', 1],
  ] as const)(
    'puts a Monday in the %s grid at column index %d',
    (locale, expectedIndex) => {
      const { weeks } = buildCalendarMonth('2027-03', locale);

      expect(weeks[0]?.indexOf('2027-03-01')).toBe(expectedIndex);
    },
  );

  it('includes a leap day', () => {
    expect(buildCalendarMonth('2028-02', 'en').weeks.flat()).toContain(
      '2028-02-29',
    );
  });

  it('gives a month that spans six weeks six rows', () => {
    expect(buildCalendarMonth('2027-05', 'en').weeks).toHaveLength(6);
  });
});
