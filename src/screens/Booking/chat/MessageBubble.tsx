import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { createStyles, radius, spacing } from '../../../libs/theme';
import { useCurrentUser } from '../../../store/hooks';
import { UserText } from '../UserText';
import type { ChatMessage } from './chatRows';

const DELIVERY_ICONS: Record<ChatMessage['delivery'], IconName> = {
  sending: 'clock-outline',
  failed: 'alert-circle-outline',
  sent: 'check',
  stored: 'check',
};

interface MessageBubbleProps {
  message: ChatMessage;
  startsGroup: boolean;
  otherPartyName: string;
}

export function MessageBubble({
  message: { senderId, text, createdAt, delivery },
  startsGroup,
  otherPartyName,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { formatTime, joinList } = useFormatters();
  const isOwn = useCurrentUser().id === senderId;
  const status = delivery === 'sending' ? t('sending') : formatTime(createdAt);

  return (
    <View
      accessible
      aria-label={joinList([isOwn ? t('you') : otherPartyName, text, status])}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        delivery === 'failed' && styles.failed,
      ]}
    >
      {startsGroup && !isOwn && (
        <Text
          variant="footnote"
          weight="semibold"
          color="accentText"
          numberOfLines={1}
        >
          {otherPartyName}
        </Text>
      )}
      <UserText text={text} />
      <View style={styles.status}>
        <Text variant="caption" color="textMuted" isTabular>
          {status}
        </Text>
        {isOwn && (
          <Icon name={DELIVERY_ICONS[delivery]} size={13} color="textMuted" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  failed: { backgroundColor: colors.dangerTint },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
  },
}));
