import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { RefetchErrorNotice } from '../../../components/data';
import { spacing, useTheme } from '../../../libs/theme';
import { buildChatRows, type ChatMessage, type ChatRow } from './chatRows';
import { MessageRow } from './MessageRow';
import type { MessageHistory } from './useMessageHistory';

/** New messages scroll into view only while the list is within 80 points of its end. */
const VISIBLE_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 80,
};

interface MessageListProps {
  history: MessageHistory;
  /** The outbox and then `history`, newest first. */
  messages: ChatMessage[];
  otherPartyName: string;
  firstUnreadSequence: number | undefined;
}

export function MessageList({
  history: { hasOlderMessages, newestPageQuery, olderPageQuery },
  messages,
  otherPartyName,
  firstUnreadSequence,
}: MessageListProps): ReactElement {
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const rows = useMemo(() => buildChatRows(messages), [messages]);
  const sendingKey = rows.find(row => row.message.delivery === 'sending')?.key;

  useEffect(() => {
    if (sendingKey) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [sendingKey]);

  const olderMessagesStatus = olderPageQuery.isError ? (
    <RefetchErrorNotice query={olderPageQuery} />
  ) : (
    <ActivityIndicator color={colors.accent} />
  );

  return (
    <FlatList
      inverted
      ref={listRef}
      role="list"
      data={rows}
      renderItem={({ item: row }) => (
        <MessageRow
          row={row}
          otherPartyName={otherPartyName}
          startsUnread={
            row.message.delivery === 'stored' &&
            row.message.sequence === firstUnreadSequence
          }
        />
      )}
      initialNumToRender={20}
      // On Android, clipping disables text selection in the rows.
      removeClippedSubviews={false}
      onEndReached={olderPageQuery.refetch}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<RefetchErrorNotice query={newestPageQuery} />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={hasOlderMessages ? olderMessagesStatus : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { paddingVertical: spacing.xs },
});
