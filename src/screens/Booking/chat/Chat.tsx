import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOtherPartyName, usePartyRole } from '../../../components/bookings';
import { QueryView } from '../../../components/data';
import { Divider, EmptyState, Text } from '../../../components/ui';
import { spacing } from '../../../libs/theme';
import type { Booking } from '../../../types/api.generated';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ReconnectingLine } from './ReconnectingLine';
import { useChatMessages } from './useChatMessages';
import { useMessageHistory } from './useMessageHistory';
import { useUnreadMessages } from './useUnreadMessages';

export function Chat({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const role = usePartyRole();
  const name = useOtherPartyName(booking);
  const history = useMessageHistory(booking.id);
  const messages = useChatMessages(booking.id, history.messages);
  const firstUnreadSequence = useUnreadMessages(booking, history.messages);
  const canSend = booking.allowedActions.includes('send_message');

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>
        {messages.length > 0 ? (
          <MessageList
            history={history}
            messages={messages}
            otherPartyName={name}
            firstUnreadSequence={firstUnreadSequence}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            <QueryView
              query={history.newestPageQuery}
              skeleton={<ChatSkeleton />}
            >
              {() => (
                <EmptyState
                  icon="message-text-outline"
                  tone={canSend ? 'accent' : 'neutral'}
                  title={t(canSend ? 'empty.title' : 'empty.closedTitle')}
                  message={
                    canSend ? t(`empty.${role}`, { name }) : t('empty.closed')
                  }
                />
              )}
            </QueryView>
          </ScrollView>
        )}
      </View>
      <Divider />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <ReconnectingLine />
        {canSend ? (
          <Composer bookingId={booking.id} />
        ) : (
          <Text variant="subhead" color="textMuted" align="center">
            {t('closed')}
          </Text>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
