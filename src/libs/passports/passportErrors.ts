import { toApiError } from '../../services/apiError';
import type { FieldError } from '../../types/api.generated';

/** Returns a failed call's errors for one passport, with `field` relative to that passport. */
export function getPassportErrors(
  error: unknown,
  travellerIndex: number,
): FieldError[] {
  const prefix = `passports.${travellerIndex}.`;
  return toApiError(error)
    .fieldErrors.filter(({ field }) => field.startsWith(prefix))
    .map(fieldError => ({
      ...fieldError,
      field: fieldError.field.slice(prefix.length),
    }));
}
