import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiError } from '../../services/apiError';
import { useErrorMessages } from './useErrorMessages';

/**
 * Returns a function that shows a failed call in `form`: each field error on
 * its field, and any other failure as `errors.root`.
 */
export function useServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const { getErrorMessage, getFieldMessage } = useErrorMessages();

  return error => {
    const { fieldErrors } = toApiError(error);
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
    for (const { field, code, limit } of fieldErrors) {
      const path = field as Path<Values>;
      const isInForm = form.getValues(path) !== undefined;
      form.setError(isInForm ? path : 'root', {
        message: getFieldMessage(code, limit),
      });
    }
  };
}
