import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import { RowLabel } from '../content/RowLabel';
import { Text } from '../content/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  description?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  description,
}: StepperProps): ReactElement {
  const { t } = useTranslation('components');

  return (
    <View style={styles.row}>
      <RowLabel
        label={label}
        description={description}
        weight="semibold"
        style={styles.texts}
      />
      <IconButton
        icon="minus"
        iconSize={20}
        variant="filled"
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-live="polite"
        aria-label={t('stepperValue', { label, value })}
        variant="title"
        align="center"
        isTabular
        style={styles.value}
      >
        {t('number', { value })}
      </Text>
      <IconButton
        icon="plus"
        iconSize={20}
        variant="filled"
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, paddingEnd: spacing.sm },
  value: { minWidth: 42 },
});
