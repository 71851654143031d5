import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonNotice } from '../../components/agency';
import { SetupMenu } from '../../components/auth';
import { FormSubmitButton } from '../../components/data';
import {
  FormScrollView,
  Header,
  Screen,
  StepProgress,
  StepTitle,
  useToast,
} from '../../components/ui';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';
import { useCurrentUser } from '../../store/hooks';
import { DetailsStep } from './DetailsStep';
import { LicenceStep } from './LicenceStep';
import { ReviewStep } from './ReviewStep';
import { useLicenceUpload } from './useLicenceUpload';
import { STEPS, useRegistrationForm } from './useRegistrationForm';

export function AgencyRegistrationScreen({
  navigation,
  route,
}: StackScreenProps<
  'AgencyRegistration' | 'AgencyResubmission'
>): ReactElement {
  const { t } = useTranslation(['agency', 'common']);
  const showToast = useToast();
  const { closeScreen } = useScreenActions();
  const { agency } = useCurrentUser();
  const isResubmission = route.name === 'AgencyResubmission';
  const { form, step, goToPreviousStep } = useRegistrationForm(agency, () => {
    showToast(t('registration.submitted'));
    if (isResubmission) {
      closeScreen();
    }
  });
  const upload = useLicenceUpload(form);
  const stepNumber = STEPS.indexOf(step) + 1;
  const isFirstStep = stepNumber === 1;
  useAndroidBack(useIsFocused() && !isFirstStep, goToPreviousStep);

  return (
    <Screen>
      <Header
        title={t(
          isResubmission ? 'registration.resubmitTitle' : 'registration.title',
        )}
        onBack={isFirstStep ? undefined : goToPreviousStep}
        onClose={isFirstStep && isResubmission ? navigation.goBack : undefined}
        end={isFirstStep && !isResubmission && <SetupMenu />}
      />
      <FormScrollView
        key={step}
        submitCount={form.formState.submitCount}
        footer={
          <FormSubmitButton
            form={form}
            label={t(step === 'review' ? 'registration.submit' : 'common:next')}
            isDisabled={step === 'licence' && upload.pendingFile !== undefined}
          />
        }
      >
        <StepProgress stepNumber={stepNumber} stepCount={STEPS.length} />
        <StepTitle
          stepNumber={stepNumber}
          title={t(`registration.${step}.title`)}
          description={t(`registration.${step}.description`)}
        />
        <ReasonNotice reason={agency?.rejectReason} />
        {step === 'details' && <DetailsStep form={form} />}
        {step === 'licence' && <LicenceStep form={form} upload={upload} />}
        {step === 'review' && <ReviewStep form={form} />}
      </FormScrollView>
    </Screen>
  );
}
