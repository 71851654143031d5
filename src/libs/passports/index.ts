export { getAgeGroup, listAgeGroups, type AgeGroup } from './ageGroups';
export { expiresSoonAfter, getLastFlightDate } from './travelDates';
export {
  createPassportSchema,
  EMPTY_PASSPORT,
  type PassportRules,
  type PassportValues,
} from './passportSchema';
export { getPassportErrors } from './passportErrors';
