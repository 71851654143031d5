import { selectTripDate } from './selectTripDate';

const dates = { departDate: '2027-03-12', returnDate: '2027-03-19' };

describe('selectTripDate', () => {
  it('asks for the return after a departure', () => {
    const actual = selectTripDate(
      { departDate: '', returnDate: '', target: 'depart' },
      '2027-03-12',
    );

    expect(actual).toEqual({
      departDate: '2027-03-12',
      returnDate: '',
      target: 'rangeEnd',
    });
  });

  it('allows a return on the day of departure', () => {
    const actual = selectTripDate(
      { ...dates, target: 'rangeEnd' },
      '2027-03-12',
    );

    expect(actual.returnDate).toBe('2027-03-12');
  });

  it('moves the departure when the second tap is earlier', () => {
    const actual = selectTripDate(
      { ...dates, target: 'rangeEnd' },
      '2027-03-05',
    );

    expect(actual.departDate).toBe('2027-03-05');
  });

  it('clears a return that precedes the new departure', () => {
    const actual = selectTripDate({ ...dates, target: 'depart' }, '2027-03-25');

    expect(actual.returnDate).toBe('');
  });

  it('keeps the departure while the user edits the return', () => {
    const actual = selectTripDate({ ...dates, target: 'return' }, '2027-03-05');

    expect(actual).toMatchObject({
      departDate: '2027-03-12',
      returnDate: '2027-03-05',
    });
  });
});
