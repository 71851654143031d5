import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../../libs/errors';
import { toApiError } from '../../../services/apiError';
import type { SegmentInput } from '../../../types/api.generated';
import type { OfferValues } from '../offerValues';
import { hasTimes } from './segments';

const SEGMENT_FIELDS = [
  'airline',
  'flightNo',
  'from',
  'to',
  'departAt',
  'arriveAt',
] as const;

/** Returns each segment's error, from the latest preview or else from the last submission. */
export function useSegmentErrors(
  segments: SegmentInput[],
  previewError: unknown,
): (string | undefined)[] {
  const { t } = useTranslation('offerEditor');
  const { getFieldMessage } = useErrorMessages();
  const { errors } = useFormState<OfferValues>({ name: 'segments' });
  const { fieldErrors } = toApiError(previewError);

  return segments.map((segment, index) => {
    if (!hasTimes(segment)) {
      return t('flights.timesMissing');
    }
    const fieldError = fieldErrors.find(({ field }) =>
      field.startsWith(`segments.${index}.`),
    );
    return fieldError
      ? getFieldMessage(fieldError.code, fieldError.limit)
      : SEGMENT_FIELDS.map(
          name => errors.segments?.[index]?.[name]?.message,
        ).find(Boolean);
  });
}
