import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  radius,
  shadows,
  sizes,
  spacing,
} from '../../../libs/theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: {
    backgroundColor: isDark ? colors.border : colors.card,
    boxShadow: shadows.card,
  },
}));
