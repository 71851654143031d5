import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/data';
import type { TripValues } from '../../components/tripForm/tripValues';
import { Notice } from '../../components/ui';
import type { Step } from './steps';
import { StepLayout } from './StepLayout';
import { TripSummaryCard } from './TripSummaryCard';
import { usePoolMatch } from './usePoolMatch';
import { WindowNotice } from './WindowNotice';

const SUBMIT_BUTTONS = {
  private: { labelKey: 'post', isDisabled: false },
  newPool: { labelKey: 'startPool', isDisabled: false },
  openPool: { labelKey: 'postToPool', isDisabled: false },
  loading: { labelKey: 'post', isDisabled: true },
  failed: { labelKey: 'post', isDisabled: true },
  alreadyMember: { labelKey: 'postToPool', isDisabled: true },
} as const;

interface ReviewStepProps {
  onEdit: (step: Step) => void;
  onSubmit: () => void;
}

export function ReviewStep({
  onEdit,
  onSubmit,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { control, setValue, watch } = useFormContext<TripValues>();
  const { errors, isSubmitting } = useFormState({ control });
  const values = watch();
  const poolMatch = usePoolMatch(values);
  const { labelKey, isDisabled } = SUBMIT_BUTTONS[poolMatch.status];
  const windowNotice = (
    <WindowNotice
      poolMatch={poolMatch}
      onChoosePrivate={() => setValue('privacy', 'private')}
    />
  );

  return (
    <StepLayout
      step="review"
      footer={
        <>
          {errors.root?.message && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <SubmitButton
            label={t(labelKey)}
            isDisabled={isDisabled}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {/* A pool's closing time must be visible without scrolling. */}
      {values.privacy === 'pool' && windowNotice}
      <TripSummaryCard values={values} onEdit={onEdit} />
      {values.privacy === 'private' && windowNotice}
    </StepLayout>
  );
}
