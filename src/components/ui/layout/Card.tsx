import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../../../libs/theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one control. Screen readers cannot reach other controls inside it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isSelected = false,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.accent },
}));
