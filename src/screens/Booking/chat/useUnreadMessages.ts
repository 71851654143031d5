import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMarkMessagesReadMutation } from '../../../store/api/messages.api';
import {
  useAppSelector,
  useCurrentUser,
  useIsOnline,
} from '../../../store/hooks';
import type { Booking, Message } from '../../../types/api.generated';

/**
 * Marks `history` (newest first) as read while the user can see it. Returns the
 * sequence of the first message that was unread when the chat opened.
 */
export function useUnreadMessages(
  { id: bookingId, readSequence }: Booking,
  history: Message[],
): number | undefined {
  const userId = useCurrentUser().id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector(state => state.api.config.focused);
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const isOnline = useIsOnline();
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const [opening] = useState(() => ({
    readSequence,
    timeMs: Date.now() + clockOffsetMs,
  }));

  const received = history.filter(({ senderId }) => senderId !== userId);
  const sequence = received[0]?.sequence ?? 0;
  const shouldMarkRead =
    isScreenFocused && isAppActive && isOnline && sequence > readSequence;

  useEffect(() => {
    if (shouldMarkRead) {
      void markMessagesRead({ bookingId, data: { sequence } });
    }
  }, [bookingId, markMessagesRead, sequence, shouldMarkRead]);

  return received
    .filter(
      message =>
        message.sequence > opening.readSequence &&
        Date.parse(message.createdAt) <= opening.timeMs,
    )
    .at(-1)?.sequence;
}
