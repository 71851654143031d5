import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toDeviceDate,
  toZonedCalendarDate,
} from './calendarDates';

describe('calendar dates', () => {
  it.each([
    [1, 30],
    [23, 30],
  ])('keeps the day picked at %i:%i, in ASCII digits', (hours, minutes) => {
    expect(toCalendarDate(new Date(2027, 2, 5, hours, minutes))).toBe(
      '2027-03-05',
    );
  });

  it("gives the date picker the device's midnight", () => {
    expect(toDeviceDate('2027-03-05')).toEqual(new Date(2027, 2, 5));
  });

  it.each([
    ['Asia/Riyadh', '2027-01-10'],
    ['America/Los_Angeles', '2027-01-09'],
  ])('dates 22:00 UTC on 9 January in %s as %s', (timeZone, expected) => {
    expect(toZonedCalendarDate(Date.parse('2027-01-09T22:00Z'), timeZone)).toBe(
      expected,
    );
  });

  it("uses the device's day for a time zone that the device lacks", () => {
    expect(
      toZonedCalendarDate(new Date(2027, 2, 5).getTime(), 'Asia/Unknown'),
    ).toBe('2027-03-05');
  });

  it('adds days across a year end', () => {
    expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  });

  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-03-12', '2027-03-29')).toBe(17);
  });
});
