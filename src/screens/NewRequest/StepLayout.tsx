import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScrollView, StepProgress, StepTitle } from '../../components/ui';
import { STEPS, type Step } from './steps';

interface StepLayoutProps {
  step: Step;
  footer: ReactNode;
  submitCount?: number;
  children: ReactNode;
}

export function StepLayout({
  step,
  footer,
  submitCount,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const stepNumber = STEPS.indexOf(step) + 1;

  // The key starts each step at the top of its content.
  return (
    <FormScrollView key={step} footer={footer} submitCount={submitCount}>
      <StepProgress stepNumber={stepNumber} stepCount={STEPS.length} />
      <StepTitle
        stepNumber={stepNumber}
        title={t(`steps.${step}.title`)}
        description={t(`steps.${step}.description`)}
      />
      {children}
    </FormScrollView>
  );
}
