import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { createStyles, spacing } from '../../../libs/theme';
import { useServerTime } from '../../../store/hooks';
import type { ChatRow } from './chatRows';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

const CLOCK_INTERVAL_MS = 60_000;

interface MessageRowProps {
  row: ChatRow;
  otherPartyName: string;
  startsUnread: boolean;
}

export function MessageRow({
  row: { message, startsDay, startsGroup },
  otherPartyName,
  startsUnread,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');

  return (
    <View
      role="listitem"
      style={[styles.row, startsGroup && styles.groupStart]}
    >
      {startsDay && <DaySeparator instant={message.createdAt} />}
      {startsUnread && (
        <View style={styles.unreadSeparator}>
          <View style={styles.unreadLine} />
          <Text variant="footnote" weight="semibold" color="accentText">
            {t('unreadSeparator')}
          </Text>
          <View style={styles.unreadLine} />
        </View>
      )}
      <MessageBubble
        message={message}
        startsGroup={startsGroup}
        otherPartyName={otherPartyName}
      />
      {message.delivery === 'failed' && (
        <FailedMessageActions message={message} />
      )}
    </View>
  );
}

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const styles = useStyles();
  const { formatRelativeDay } = useFormatters();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);

  return (
    <Text
      role="heading"
      variant="overline"
      color="textMuted"
      align="center"
      style={styles.daySeparator}
    >
      {formatRelativeDay(instant, nowMs)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingTop: spacing.xs },
  groupStart: { paddingTop: spacing.md },
  daySeparator: { marginTop: spacing.sm, marginBottom: spacing.md },
  unreadSeparator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
