import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message } from '../types/api.generated';
import { messagesApi } from './api/messages.api';
import { allDraftsDiscarded } from './drafts.slice';
import { signedIn } from './session.slice';

/** A chat message that the fetched history does not hold yet. */
export interface OutboxMessage
  extends Pick<Message, 'bookingId' | 'senderId' | 'text' | 'createdAt'> {
  idempotencyKey: string;
  /** Set once the server has accepted the message. */
  sequence?: number;
}

interface OutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
  /** The messages to send, in order. Not persisted, so a restart marks them as failed. */
  queue: OutboxMessage[];
}

type SendResult = Pick<OutboxMessage, 'idempotencyKey' | 'sequence'>;

const initialState: OutboxState = { messages: [], queue: [] };

function omitMessage(messages: OutboxMessage[], key: string): OutboxMessage[] {
  return messages.filter(({ idempotencyKey }) => idempotencyKey !== key);
}

function isInHistory(message: OutboxMessage, history: Message[]): boolean {
  const { bookingId, idempotencyKey, sequence = Infinity } = message;
  return history.some(
    stored =>
      stored.idempotencyKey === idempotencyKey ||
      (stored.bookingId === bookingId && stored.sequence >= sequence),
  );
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, { payload: message }: PayloadAction<OutboxMessage>) {
      const key = message.idempotencyKey;
      state.messages = [...omitMessage(state.messages, key), message];
      state.queue.push(message);
    },
    sendFinished(state, { payload: result }: PayloadAction<SendResult>) {
      const key = result.idempotencyKey;
      state.queue = omitMessage(state.queue, key);
      const message = state.messages.find(item => item.idempotencyKey === key);
      if (message) {
        message.sequence = result.sequence;
      }
    },
    messageDiscarded(state, { payload: key }: PayloadAction<string>) {
      state.messages = omitMessage(state.messages, key);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDraftsDiscarded, () => initialState)
      .addCase(signedIn, (state, { payload: user }) => {
        state.messages = state.messages.filter(
          ({ senderId }) => senderId === user.id,
        );
      })
      .addMatcher(
        messagesApi.endpoints.listMessages.matchFulfilled,
        (state, { payload }) => {
          state.messages = state.messages.filter(
            message => !isInHistory(message, payload.items),
          );
        },
      ),
});

export const { messageQueued, sendFinished, messageDiscarded } =
  outboxSlice.actions;
