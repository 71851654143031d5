import { useMemo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import type { OutboxMessage } from '../../../store/outbox.slice';
import type { Message } from '../../../types/api.generated';
import type { ChatMessage } from './chatRows';

function addDelivery(
  message: OutboxMessage,
  queuedKeys: string[],
): ChatMessage {
  if (queuedKeys.includes(message.idempotencyKey)) {
    return { ...message, delivery: 'sending' };
  }
  return { ...message, delivery: message.sequence ? 'sent' : 'failed' };
}

/** Returns the booking's outbox messages and then `history`, newest first. */
export function useChatMessages(
  bookingId: string,
  history: Message[],
): ChatMessage[] {
  const { messages, queuedKeys } = useAppSelector(state => state.outbox);

  return useMemo(
    () => [
      ...messages
        .filter(message => message.bookingId === bookingId)
        .map(message => addDelivery(message, queuedKeys))
        .reverse(),
      ...history.map(message => ({ ...message, delivery: 'stored' as const })),
    ],
    [bookingId, history, messages, queuedKeys],
  );
}
