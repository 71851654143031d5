import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, toneColors, useTheme } from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text
          variant="footnote"
          weight="semibold"
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a column.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
