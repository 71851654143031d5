import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import { Text } from '../content/Text';

interface StepTitleProps {
  /** One-based. */
  stepNumber: number;
  title: string;
  description?: string;
}

export function StepTitle({
  stepNumber,
  title,
  description,
}: StepTitleProps): ReactElement {
  const { t } = useTranslation('components');

  return (
    <View style={styles.container}>
      <Text role="heading" aria-live="polite" variant="display">
        <Text weight="regular">{t('stepPrefix', { stepNumber })}</Text> {title}
      </Text>
      {description ? (
        <Text variant="subhead" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
