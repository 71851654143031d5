import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Uses a smaller label that precedes the box, for the end of a card's row. */
  isCompact?: boolean;
  accessibilityLabel?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isCompact = false,
  accessibilityLabel = label,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isCompact && styles.compact]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'textMuted'}
      />
      <Text
        variant={isCompact ? 'footnote' : 'body'}
        weight={isCompact ? 'semibold' : 'regular'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  compact: { flexDirection: 'row-reverse', gap: 6 },
  label: { flexShrink: 1 },
});
