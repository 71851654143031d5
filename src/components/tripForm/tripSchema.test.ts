import { createI18n } from '../../libs/i18n';
import { createTripSchema } from './tripSchema';
import { createDefaultTripValues, type TripValues } from './tripValues';

const schema = createTripSchema(
  createI18n('en').getFixedT('en', ['newRequest', 'errors']),
  { minDate: '2027-01-10', maxDate: '2028-01-04' },
);

function findInvalidField(overrides: Partial<TripValues>) {
  const result = schema.safeParse({
    ...createDefaultTripValues('GB'),
    origin: 'LHR',
    destination: 'DXB',
    departDate: '2027-03-12',
    returnDate: '2027-03-19',
    ...overrides,
  });
  return result.error?.issues[0]?.path[0];
}

describe('createTripSchema', () => {
  it.each([
    ['a departure tomorrow', { departDate: '2027-01-10' }],
    ['a return on the day of departure', { returnDate: '2027-03-12' }],
    ['a one-way trip without a return', { isOneWay: true, returnDate: '' }],
    ['a note of 4,000 characters', { note: 'a'.repeat(4000) }],
  ])('accepts %s', (_name, overrides) => {
    expect(findInvalidField(overrides)).toBeUndefined();
  });

  it.each([
    ['a missing origin', { origin: '' }, 'origin'],
    [
      'a destination equal to the origin',
      { destination: 'LHR' },
      'destination',
    ],
    ['a departure today', { departDate: '2027-01-09' }, 'departDate'],
    ['a departure in 361 days', { departDate: '2028-01-05' }, 'departDate'],
    [
      'a return before the departure',
      { returnDate: '2027-03-11' },
      'returnDate',
    ],
    ['a note of 4,001 characters', { note: 'a'.repeat(4001) }, 'note'],
  ])('refuses %s', (_name, overrides, expectedField) => {
    expect(findInvalidField(overrides)).toBe(expectedField);
  });
});
