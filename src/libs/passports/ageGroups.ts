import type { Trip } from '../../types/api.generated';

export type AgeGroup = 'adult' | 'child' | 'infant';

const MIN_CHILD_AGE = 2;
const MIN_ADULT_AGE = 12;

/** Returns one age group per traveller, in the order of the passport forms. */
export function listAgeGroups({ adults, children, infants }: Trip): AgeGroup[] {
  return [
    ...Array<AgeGroup>(adults).fill('adult'),
    ...Array<AgeGroup>(children).fill('child'),
    ...Array<AgeGroup>(infants).fill('infant'),
  ];
}

/** As on the server, a 29 February birthday falls on 1 March in a common year. */
function getAge(birthDate: string, date: string): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

export function getAgeGroup(birthDate: string, date: string): AgeGroup {
  const age = getAge(birthDate, date);
  if (age < MIN_CHILD_AGE) {
    return 'infant';
  }
  return age < MIN_ADULT_AGE ? 'child' : 'adult';
}
