import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toDeviceDate,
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

  it('adds days across a year end', () => {
    expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  });

  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-03-12', '2027-03-29')).toBe(17);
  });
});
