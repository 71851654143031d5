import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, shadows, spacing } from '../../libs/theme';
import type { Notification } from '../../types/api.generated';
import { IconButton, InfoRow, Touchable } from '../ui';
import { useNotificationContent } from './useNotificationContent';

const BANNER_DURATION_MS = 6000;

interface NotificationBannerProps {
  notification: Notification;
  onPress: () => void;
  /** Called by the close button, and after `BANNER_DURATION_MS`. */
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  const content = useNotificationContent(notification);
  const announcement = `${content.title}. ${content.description}`;
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeoutId = setTimeout(() => handleTimeout(), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [announcement]);

  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <Touchable
        aria-label={announcement}
        onPress={() => onPress()}
        style={styles.content}
      >
        <InfoRow {...content} />
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        label={t('dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, paddingVertical: spacing.md, paddingStart: spacing.md },
}));
