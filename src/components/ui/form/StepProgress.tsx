import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius } from '../../../libs/theme';

interface StepProgressProps {
  /** One-based. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({
  stepNumber,
  stepCount,
}: StepProgressProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('components');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', { stepNumber, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < stepNumber && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
