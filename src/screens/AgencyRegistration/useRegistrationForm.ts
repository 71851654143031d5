import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { normalizeDigits } from '../../libs/format';
import { useApiForm, useFieldSchemas, type ApiForm } from '../../libs/forms';
import { useIdempotencyKey } from '../../libs/hooks/useIdempotencyKey';
import { toApiError } from '../../services/apiError';
import {
  useRegisterAgencyMutation,
  useResubmitAgencyMutation,
} from '../../store/api/agencies.api';
import { useDraft } from '../../store/hooks';
import type { Agency, AgencyInput } from '../../types/api.generated';

export const STEPS = ['details', 'licence', 'review'] as const;

type Step = (typeof STEPS)[number];

interface RegistrationValues extends AgencyInput {
  /** Empty for the file of a previous submission. */
  licenceFileName: string;
}

export type RegistrationForm = ApiForm<RegistrationValues>;

interface Registration {
  /** Submitting it advances one step. On the last step it sends the agency. */
  form: RegistrationForm;
  step: Step;
  goToPreviousStep: () => void;
}

/** Registers an agency, or resubmits `rejectedAgency`. The values survive a restart. */
export function useRegistrationForm(
  rejectedAgency: Agency | undefined,
  onSubmitted: () => void,
): Registration {
  const { t } = useTranslation('agency');
  const { requiredText } = useFieldSchemas();
  const { initialDraft, saveDraft, discardDraft } =
    useDraft<Partial<RegistrationValues>>('agencyRegistration');
  const getIdempotencyKey = useIdempotencyKey();
  const [registerAgency] = useRegisterAgencyMutation();
  const [resubmitAgency] = useResubmitAgencyMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'details';

  async function submitAgency({
    legalName,
    licenceNumber,
    authority,
    licenceFileId,
  }: AgencyInput): Promise<void> {
    const data = { legalName, licenceNumber, authority, licenceFileId };
    const { error } = await (rejectedAgency
      ? resubmitAgency({ id: rejectedAgency.id, data })
      : registerAgency({ data, idempotencyKey: getIdempotencyKey(data) }));
    if (error) {
      setStepIndex(STEPS.indexOf(getFailedStep(error)));
      throw error;
    }
    discardDraft();
    onSubmitted();
  }

  const form = useApiForm({
    schema: z.object({
      legalName: requiredText,
      licenceNumber: requiredText.overwrite(normalizeDigits),
      authority: requiredText,
      licenceFileId:
        step === 'details'
          ? z.string()
          : z.string().min(1, t('upload.required')),
      licenceFileName: z.string(),
    }),
    defaultValues: initialDraft ?? getDefaultValues(rejectedAgency),
    onSubmit: async values =>
      step === 'review' ? submitAgency(values) : setStepIndex(stepIndex + 1),
  });
  const { watch } = form;

  useEffect(() => watch(saveDraft).unsubscribe, [saveDraft, watch]);

  function goToPreviousStep(): void {
    form.clearErrors();
    setStepIndex(stepIndex - 1);
  }

  return { form, step, goToPreviousStep };
}

function getDefaultValues(agency: Agency | undefined): RegistrationValues {
  return {
    legalName: agency?.legalName ?? '',
    licenceNumber: agency?.licenceNumber ?? '',
    authority: agency?.authority ?? '',
    licenceFileId: agency?.licenceFileId ?? '',
    licenceFileName: '',
  };
}

/** Returns the step that shows the first field error of `error`. */
function getFailedStep(error: unknown): Step {
  const [fieldError] = toApiError(error).fieldErrors;
  if (!fieldError) {
    return 'review';
  }
  return fieldError.field === 'licenceFileId' ? 'licence' : 'details';
}
