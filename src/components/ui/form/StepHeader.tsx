import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../../libs/hooks/useAndroidBack';
import { IconButton } from '../controls/IconButton';
import { Header } from '../layout/Header';

interface StepHeaderProps {
  title: string;
  isFirstStep: boolean;
  onPreviousStep: () => void;
  onClose: () => void;
}

/** The header of a stepped form. After the first step, Back and Android's back action go back a step. */
export function StepHeader({
  title,
  isFirstStep,
  onPreviousStep,
  onClose,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  useAndroidBack(useIsFocused() && !isFirstStep, onPreviousStep);

  return isFirstStep ? (
    <Header title={title} onClose={onClose} />
  ) : (
    <Header
      title={title}
      onBack={onPreviousStep}
      end={<IconButton icon="close" label={t('close')} onPress={onClose} />}
    />
  );
}
