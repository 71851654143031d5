import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../../../libs/hooks/useIosAnnouncement';

import {
  radius,
  sizes,
  spacing,
  toneColors,
  useTheme,
} from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  accent: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  useIosAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} alignWith="subhead" />
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title ? (
            <Text variant="subhead" weight="semibold" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="subhead">{message}</Text>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="subhead"
              weight="semibold"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
