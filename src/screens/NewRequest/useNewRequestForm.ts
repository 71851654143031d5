import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  createDefaultTripValues,
  type DateLimits,
  type TripValues,
} from '../../components/tripForm/tripValues';
import { useDepartLimits } from '../../components/tripForm/useDepartLimits';
import { useTripForm } from '../../components/tripForm/useTripForm';
import {
  useIdempotencyKey,
  type Submission,
} from '../../libs/hooks/useIdempotencyKey';
import { useCurrentUser, useDraft } from '../../store/hooks';
import { useLatestTripRequest } from '../../store/hooks/useLatestTripRequest';
import type { TripRequest } from '../../types/api.generated';
import { clearPastDates, copyTripRequest, type TripDraft } from './tripDraft';
import { useSteps, type StepNavigation } from './useSteps';

export interface NewRequestSource {
  /** The earlier request that "Post again" copies. */
  sourceRequest?: TripRequest;
  prefill?: Partial<TripValues>;
}

interface NewRequestFormState {
  form: UseFormReturn<TripValues>;
  steps: StepNavigation;
  departLimits: DateLimits;
  /** True while the form shows the step at which a saved draft resumed. */
  isResumed: boolean;
  getIdempotencyKey: (payload: unknown) => string;
  startOver: () => void;
  discardDraft: () => void;
}

/** The form's values and step, which are saved as a draft on each change. */
export function useNewRequestForm({
  sourceRequest,
  prefill,
}: NewRequestSource): NewRequestFormState {
  const defaultValues = createDefaultTripValues(useCurrentUser().country);
  const getDepartLimits = useDepartLimits();
  const latestOrigin = useLatestTripRequest()?.origin ?? '';
  // "Post again" has its own key, so that it does not overwrite an unfinished request.
  const draftKey = `tripRequest:${sourceRequest?.id ?? 'new'}`;
  const tripStorage = useDraft<TripDraft>(draftKey);
  const submissionStorage = useDraft<Submission>(`${draftKey}:submission`);
  const getIdempotencyKey = useIdempotencyKey(submissionStorage);
  const savedDraft = tripStorage.initialDraft;

  const [initialDraft] = useState((): TripDraft => {
    const newDraft: TripDraft = sourceRequest
      ? copyTripRequest(sourceRequest, defaultValues)
      : { step: 'route', values: defaultValues };
    const baseDraft = savedDraft ?? newDraft;
    const { minDate } = getDepartLimits(baseDraft.values.origin);
    const draft = clearPastDates(baseDraft, minDate);
    return prefill
      ? { step: 'route', values: { ...draft.values, ...prefill } }
      : draft;
  });
  const [resumedStep, setResumedStep] = useState(
    savedDraft && initialDraft.step,
  );
  const form = useTripForm(initialDraft.values, getDepartLimits);
  const steps = useSteps(form, initialDraft.step);
  const { getValues, setValue, watch } = form;
  const { step } = steps;
  const origin = useWatch({ control: form.control, name: 'origin' });

  useEffect(() => {
    if (
      latestOrigin &&
      getValues('origin') === '' &&
      getValues('destination') !== latestOrigin
    ) {
      setValue('origin', latestOrigin);
    }
  }, [getValues, latestOrigin, setValue]);

  const saveCurrentDraft = useEffectEvent(() => {
    const values = getValues();
    const hasInput =
      values.origin !== latestOrigin ||
      values.destination !== '' ||
      values.departDate !== '';
    if (hasInput) {
      tripStorage.saveDraft({ values, step });
    }
  });

  useEffect(() => {
    saveCurrentDraft();
    return watch(() => saveCurrentDraft()).unsubscribe;
  }, [step, watch]);

  function discardDraft(): void {
    tripStorage.discardDraft();
    submissionStorage.discardDraft();
  }

  function startOver(): void {
    form.reset({ ...defaultValues, origin: latestOrigin });
    steps.goToStep('route');
    setResumedStep(undefined);
    discardDraft();
  }

  return {
    form,
    steps,
    departLimits: getDepartLimits(origin),
    isResumed: step === resumedStep,
    getIdempotencyKey,
    startOver,
    discardDraft,
  };
}
