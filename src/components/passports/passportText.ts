import type { PassportValues } from '../../libs/passports';

const VISIBLE_CHARACTER_COUNT = 2;

export function formatFullName({
  givenName,
  familyName,
}: PassportValues): string {
  return `${givenName} ${familyName}`.trim();
}

export function maskPassportNumber(number: string): string {
  return number.slice(-VISIBLE_CHARACTER_COUNT).padStart(number.length, '•');
}
