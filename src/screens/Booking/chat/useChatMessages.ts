import { useMemo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import type { OutboxMessage } from '../../../store/outbox.slice';
import type { Message } from '../../../types/api.generated';
import type { ChatMessage } from './chatRows';

function addDelivery(
  message: OutboxMessage,
  queue: OutboxMessage[],
): ChatMessage {
  if (queue.some(queued => queued.idempotencyKey === message.idempotencyKey)) {
    return { ...message, delivery: 'sending' };
  }
  return { ...message, delivery: message.sequence ? 'sent' : 'failed' };
}

/** Returns the booking's outbox messages and then `history`, newest first. */
export function useChatMessages(
  bookingId: string,
  history: Message[],
): ChatMessage[] {
  const { messages, queue } = useAppSelector(state => state.outbox);

  return useMemo(
    () => [
      ...messages
        .filter(message => message.bookingId === bookingId)
        .map(message => addDelivery(message, queue))
        .reverse(),
      ...history.map(message => ({ ...message, delivery: 'stored' as const })),
    ],
    [bookingId, history, messages, queue],
  );
}
