import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TripValues } from '../../components/tripForm/tripValues';
import { STEP_FIELDS, STEPS, type Step } from './steps';

export interface StepNavigation {
  step: Step;
  /** Each increment scrolls the form to its first error. */
  failedValidationCount: number;
  goToStep: (step: Step) => void;
  goToPreviousStep: () => void;
  goToNextStep: () => Promise<void>;
  goToFirstInvalidStep: () => void;
}

export function useSteps(
  form: UseFormReturn<TripValues>,
  initialStep: Step,
): StepNavigation {
  const [step, setStep] = useState(initialStep);
  const [failedValidationCount, setFailedValidationCount] = useState(0);
  const stepIndex = STEPS.indexOf(step);

  function goToPreviousStep(): void {
    setStep(STEPS[stepIndex - 1] ?? step);
  }

  function goToFirstInvalidStep(): void {
    const invalidStep = STEPS.find(candidate =>
      STEP_FIELDS[candidate].some(name => form.getFieldState(name).invalid),
    );
    setStep(invalidStep ?? step);
    setFailedValidationCount(count => count + 1);
  }

  async function goToNextStep(): Promise<void> {
    if (await form.trigger(STEP_FIELDS[step])) {
      setStep(STEPS[stepIndex + 1] ?? step);
    } else {
      goToFirstInvalidStep();
    }
  }

  return {
    step,
    failedValidationCount,
    goToStep: setStep,
    goToPreviousStep,
    goToNextStep,
    goToFirstInvalidStep,
  };
}
