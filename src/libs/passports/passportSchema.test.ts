import { buildPassport } from '../../../dev/testing/fixtures/bookings';
import {
  createPassportSchema,
  EMPTY_PASSPORT,
  type PassportRules,
  type PassportValues,
} from './passportSchema';

const RULES: PassportRules = {
  ageGroup: 'adult',
  today: '2027-01-09',
  lastFlightDate: '2027-03-19',
  otherPassports: [],
};

function parsePassport(
  values: Partial<PassportValues>,
  rules?: Partial<PassportRules>,
) {
  const schema = createPassportSchema({ ...RULES, ...rules }, code => code);
  return schema.safeParse({ ...buildPassport(), ...values });
}

function getFirstError(...args: Parameters<typeof parsePassport>) {
  const issue = parsePassport(...args).error?.issues[0];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
}

describe('the passport schema', () => {
  it.each(['ab 123456', 'AB-123456', 'ab ١٢٣٤٥٦', '\u200eAB123456'])(
    'normalizes the number %j',
    number => {
      expect(parsePassport({ number }).data?.number).toBe('AB123456');
    },
  );

  it.each([
    ["O'Neil", "O'Neil"],
    ['O’Neil', "O'Neil"],
    ['Al-Harbi', 'Al-Harbi'],
    ['Müller', 'Müller'],
    [' de  la Cruz ', 'de la Cruz'],
  ])('accepts the name %j as %j', (familyName, expected) => {
    expect(parsePassport({ familyName }).data?.familyName).toBe(expected);
  });

  it.each(['givenName', 'familyName'])(
    'accepts a single name, without %s',
    field => {
      expect(getFirstError({ [field]: '' })).toBeUndefined();
    },
  );

  it.each([
    [{ givenName: 'ليلى' }, 'givenName: latin_letters_required'],
    [{ givenName: '', familyName: ' ' }, 'givenName: required'],
    [{ familyName: 'A'.repeat(256) }, 'familyName: too_long'],
    [{ number: 'AB1' }, 'number: invalid_passport_number'],
    [{ birthDate: '2027-01-10' }, 'birthDate: birth_date_in_future'],
    [{ birthDate: '2015-03-20' }, 'birthDate: ages_mismatch'],
    [{ expiry: '2027-03-18' }, 'expiry: passport_expires_before_trip'],
  ])('refuses %j with "%s"', (values, expected) => {
    expect(getFirstError(values)).toBe(expected);
  });

  it('accepts a passport that expires on the day of the last flight', () => {
    expect(getFirstError({ expiry: '2027-03-19' })).toBeUndefined();
  });

  it("refuses another traveller's passport", () => {
    const otherPassports = [buildPassport({ number: 'ab 1234567' })];

    expect(getFirstError({}, { otherPassports })).toBe(
      'number: duplicate_passport',
    );
  });

  it('accepts the same number from another issuing country', () => {
    const otherPassports = [buildPassport({ issuingCountry: 'JO' })];

    expect(getFirstError({}, { otherPassports })).toBeUndefined();
  });

  it('reports a missing name together with the other missing fields', () => {
    const issues = parsePassport(EMPTY_PASSPORT).error?.issues;

    expect(issues).toContainEqual(
      expect.objectContaining({ path: ['givenName'] }),
    );
  });
});
