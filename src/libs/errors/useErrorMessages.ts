import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../services/apiError';
import type { FieldErrorCode } from '../../types/api.generated';

export interface ErrorMessages {
  /** Describes any failed call. For invalid input, it describes the first field error. */
  getErrorMessage: (error: unknown) => string;
  /** Forms use this too, so that early validation and the server say the same thing. */
  getFieldMessage: (code: FieldErrorCode, limit?: number) => string;
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation('errors');
  return useMemo(() => {
    function getFieldMessage(code: FieldErrorCode, limit?: number): string {
      return t(`field.${code}`, { limit });
    }

    function getErrorMessage(error: unknown): string {
      const {
        code,
        fieldErrors,
        limit,
        retryAfterSeconds = 1,
      } = toApiError(error);
      const [fieldError] = fieldErrors;
      return fieldError
        ? getFieldMessage(fieldError.code, fieldError.limit)
        : t(`api.${code}`, {
            limit,
            minutes: Math.ceil(retryAfterSeconds / 60),
          });
    }

    return { getErrorMessage, getFieldMessage };
  }, [t]);
}
