import { toCalendarDate } from '../../../libs/format';
import type { OutboxMessage } from '../../../store/outbox.slice';
import type { Message } from '../../../types/api.generated';

export type ChatMessage =
  | (Message & { delivery: 'stored' })
  | (OutboxMessage & { delivery: 'sending' | 'sent' | 'failed' });

export interface ChatRow {
  /** An own message keeps its key when it moves from the outbox to the history. */
  key: string;
  message: ChatMessage;
  startsDay: boolean;
  startsGroup: boolean;
}

function getDay({ createdAt }: ChatMessage): string {
  return toCalendarDate(Date.parse(createdAt));
}

function getKey(message: ChatMessage): string {
  return message.delivery === 'stored'
    ? message.idempotencyKey ?? message.id
    : message.idempotencyKey;
}

/** `messages` and the result are newest first, as an inverted list takes them. */
export function buildChatRows(messages: ChatMessage[]): ChatRow[] {
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    return {
      key: getKey(message),
      message,
      startsDay: !previous || getDay(previous) !== getDay(message),
      startsGroup: previous?.senderId !== message.senderId,
    };
  });
}
