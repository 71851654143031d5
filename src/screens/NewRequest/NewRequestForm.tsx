import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  toTripRequestInput,
  type TripValues,
} from '../../components/tripForm/tripValues';
import { StepHeader } from '../../components/ui';
import { useServerErrors } from '../../libs/errors';
import { useCreateTripRequestMutation } from '../../store/api/tripRequests.api';
import type { TripRequest } from '../../types/api.generated';
import { DraftNotice } from './DraftNotice';
import { NextButtonRow } from './NextButtonRow';
import { OptionsStep } from './OptionsStep';
import { ReviewStep } from './ReviewStep';
import { RouteStep } from './RouteStep';
import { StepLayout } from './StepLayout';
import { TravellersStep } from './TravellersStep';
import { useNewRequestForm, type NewRequestSource } from './useNewRequestForm';

export interface NewRequestFormProps extends NewRequestSource {
  onClose: () => void;
  onPosted: (tripRequest: TripRequest) => void;
}

export function NewRequestForm({
  onClose,
  onPosted,
  ...source
}: NewRequestFormProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const {
    form,
    steps,
    departLimits,
    isResumed,
    getIdempotencyKey,
    startOver,
    discardDraft,
  } = useNewRequestForm(source);
  const [createTripRequest] = useCreateTripRequestMutation();
  const showServerErrors = useServerErrors(form);
  const { step } = steps;

  async function postTripRequest(values: TripValues): Promise<void> {
    const data = toTripRequestInput(values);
    try {
      const tripRequest = await createTripRequest({
        data,
        idempotencyKey: getIdempotencyKey(data),
      }).unwrap();
      discardDraft();
      onPosted(tripRequest);
    } catch (error) {
      showServerErrors(error);
      steps.goToFirstInvalidStep();
    }
  }

  return (
    <FormProvider {...form}>
      <StepHeader
        title={t('title')}
        isFirstStep={step === 'route'}
        onPreviousStep={steps.goToPreviousStep}
        onClose={onClose}
      />
      <DraftNotice isVisible={isResumed} onStartOver={startOver} />
      {step === 'review' ? (
        <ReviewStep
          onEdit={steps.goToStep}
          onSubmit={form.handleSubmit(
            postTripRequest,
            steps.goToFirstInvalidStep,
          )}
        />
      ) : (
        <StepLayout
          step={step}
          submitCount={steps.failedValidationCount}
          footer={
            <NextButtonRow
              hasSummary={step !== 'route'}
              onPress={steps.goToNextStep}
            />
          }
        >
          {step === 'route' && <RouteStep departLimits={departLimits} />}
          {step === 'travellers' && <TravellersStep />}
          {step === 'options' && <OptionsStep />}
        </StepLayout>
      )}
    </FormProvider>
  );
}
