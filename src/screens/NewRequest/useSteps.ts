import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TripValues } from '../../components/tripForm/tripValues';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import { STEP_FIELDS, STEPS, type Step } from './steps';

export interface StepNavigation {
  step: Step;
  /** Grows each time a step is refused, so that the form scrolls to its first error. */
  refusalCount: number;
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
  const [refusalCount, setRefusalCount] = useState(0);
  const stepIndex = STEPS.indexOf(step);

  function goToPreviousStep(): void {
    setStep(STEPS[stepIndex - 1] ?? step);
  }

  function goToFirstInvalidStep(): void {
    const invalidStep = STEPS.find(candidate =>
      STEP_FIELDS[candidate].some(name => form.getFieldState(name).invalid),
    );
    setStep(invalidStep ?? step);
    setRefusalCount(count => count + 1);
  }

  async function goToNextStep(): Promise<void> {
    if (await form.trigger(STEP_FIELDS[step])) {
      setStep(STEPS[stepIndex + 1] ?? step);
    } else {
      goToFirstInvalidStep();
    }
  }

  useAndroidBack(useIsFocused() && stepIndex > 0, goToPreviousStep);

  return {
    step,
    refusalCount,
    goToStep: setStep,
    goToPreviousStep,
    goToNextStep,
    goToFirstInvalidStep,
  };
}
