import {
  createDefaultTripValues,
  getRequestCurrency,
  toTripRequestInput,
} from './tripValues';

const values = { ...createDefaultTripValues('AE'), origin: 'LHR' };

describe('toTripRequestInput', () => {
  it('omits the return date of a one-way trip', () => {
    const input = toTripRequestInput({
      ...values,
      isOneWay: true,
      returnDate: '2027-03-19',
    });

    expect(input.returnDate).toBeUndefined();
  });

  it('omits hotel needs from a flights-only trip', () => {
    expect(toTripRequestInput(values)).toMatchObject({
      hotelStars: undefined,
      rooms: undefined,
    });
  });

  it('omits a blank note', () => {
    expect(toTripRequestInput({ ...values, note: ' \n' }).note).toBeUndefined();
  });
});

describe('getRequestCurrency', () => {
  it("defaults to the currency of the traveller's country", () => {
    expect(getRequestCurrency(values)).toBe('AED');
  });

  it("uses the currency of the origin's country for a pool", () => {
    expect(getRequestCurrency({ ...values, privacy: 'pool' })).toBe('GBP');
  });
});
