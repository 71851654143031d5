import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactWindow } from '../../../libs/hooks/useIsCompactWindow';
import { radius, spacing, toneColors, useTheme } from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import type { IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import type { ButtonProps } from '../controls/Button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const circleSize = useIsCompactWindow() ? 60 : 92;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.ring,
          { borderColor: colors[toneColors[tone].background] },
        ]}
      >
        <IconCircle icon={icon} tone={tone} size={circleSize} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="subhead" color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  ring: { padding: 14, borderWidth: 1.5, borderRadius: radius.pill },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.xs },
});
