import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationContent } from '../../components/notifications';
import { IconCircle, Skeleton, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import { useServerTime } from '../../store/hooks';
import type { Notification } from '../../types/api.generated';

const ICON_SIZE = 44;
const TICK_INTERVAL_MS = 60_000;

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const { formatTimeAgo, joinList } = useFormatters();
  const { icon, tone, title, description } =
    useNotificationContent(notification);
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const age = formatTimeAgo(notification.createdAt, nowMs);
  const isUnread = !notification.readAt;

  return (
    <Touchable
      aria-label={joinList([
        ...(isUnread ? [t('unread')] : []),
        title,
        age,
        description,
      ])}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconCircle
        icon={icon}
        tone={isUnread ? tone : 'neutral'}
        size={ICON_SIZE}
      />
      <View style={styles.texts}>
        <Text weight={isUnread ? 'bold' : 'medium'}>{title}</Text>
        <Text variant="subhead" color={isUnread ? 'text' : 'textMuted'}>
          {description}
        </Text>
        <Text variant="footnote" color="textMuted">
          {age}
        </Text>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

export function NotificationRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton
        width={ICON_SIZE}
        height={ICON_SIZE}
        borderRadius={radius.pill}
      />
      <View style={styles.skeletonTexts}>
        <Skeleton width="60%" />
        <Skeleton width="90%" height={14} />
        <Skeleton width="25%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  dot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  unreadDot: { backgroundColor: colors.accent },
}));
