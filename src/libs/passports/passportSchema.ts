import { z } from 'zod';
import type { PassportInput, Sex } from '../../types/api.generated';
import type { ErrorMessages } from '../errors/useErrorMessages';
import { normalizeDigits, removeDirectionMarks } from '../format';
import { getAgeGroup, type AgeGroup } from './ageGroups';

const MAX_NAME_LENGTH = 255;
const OPTIONAL_LATIN_NAME = /^('?\p{Script=Latin}[\p{Script=Latin} '.,-]*)?$/u;
const PASSPORT_NUMBER = /^[A-Z0-9]{5,20}$/;

export type PassportValues = Omit<PassportInput, 'sex'> & { sex: Sex | '' };

export const EMPTY_PASSPORT: PassportValues = {
  givenName: '',
  familyName: '',
  birthDate: '',
  sex: '',
  nationality: '',
  issuingCountry: '',
  number: '',
  expiry: '',
};

/** What one traveller's passport is checked against. */
export interface PassportRules {
  ageGroup: AgeGroup;
  today: string;
  lastFlightDate: string;
  otherPassports: PassportValues[];
}

/** Phone keyboards substitute typographic apostrophes and hyphens. */
function normalizeName(name: string): string {
  return removeDirectionMarks(name)
    .normalize('NFC')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/[‐–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function normalizeNumber(number: string): string {
  return normalizeDigits(removeDirectionMarks(number))
    .replace(/[\s-]/g, '')
    .toUpperCase();
}

export function createPassportSchema(
  { ageGroup, today, lastFlightDate, otherPassports }: PassportRules,
  getMessage: ErrorMessages['getFieldMessage'],
): z.ZodType<PassportInput, PassportValues> {
  const requiredText = z.string().min(1, getMessage('required'));
  const name = z
    .string()
    .overwrite(normalizeName)
    .max(MAX_NAME_LENGTH, getMessage('too_long', MAX_NAME_LENGTH))
    .regex(OPTIONAL_LATIN_NAME, getMessage('latin_letters_required'));

  const hasName = ({ givenName, familyName }: PassportInput) =>
    givenName !== '' || familyName !== '';
  const isUnique = ({ number, issuingCountry }: PassportInput) =>
    !otherPassports.some(
      other =>
        normalizeNumber(other.number) === number &&
        other.issuingCountry === issuingCountry,
    );
  // By default zod skips an object's refinements while one of its fields has the wrong type.
  const runAlways = { when: () => true };

  return z
    .object({
      givenName: name,
      familyName: name,
      birthDate: requiredText
        .refine(date => date <= today, getMessage('birth_date_in_future'))
        .refine(
          date => getAgeGroup(date, lastFlightDate) === ageGroup,
          getMessage('ages_mismatch'),
        ),
      sex: z.enum(['F', 'M', 'X'], getMessage('required')),
      nationality: requiredText,
      issuingCountry: requiredText,
      number: requiredText
        .overwrite(normalizeNumber)
        .regex(PASSPORT_NUMBER, getMessage('invalid_passport_number')),
      expiry: requiredText.refine(
        date => date >= lastFlightDate,
        getMessage('passport_expires_before_trip'),
      ),
    })
    .refine(hasName, {
      ...runAlways,
      path: ['givenName'],
      error: getMessage('required'),
    })
    .refine(isUnique, {
      ...runAlways,
      path: ['number'],
      error: getMessage('duplicate_passport'),
    });
}
