import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type TextVariant } from '../../libs/theme';
import { Icon, Text, type IconName } from '../ui';

interface IconLineProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  textColor?: ColorName;
  variant?: TextVariant;
}

/** A small icon followed by one fact. */
export function IconLine({
  icon,
  text,
  iconColor,
  textColor,
  variant = 'footnote',
}: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={iconColor} alignWith={variant} />
      <Text variant={variant} color={textColor} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
