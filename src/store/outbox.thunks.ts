import { messagesApi } from './api/messages.api';
import {
  messageQueued,
  sendFinished,
  type OutboxMessage,
} from './outbox.slice';
import type { AppThunk } from './store';

/** Sends one message at a time, so that the server numbers them in the order written. */
function sendQueuedMessages(): AppThunk {
  return async (dispatch, getState) => {
    let message = getState().outbox.queue[0];
    while (message) {
      const { bookingId, idempotencyKey, text } = message;
      const { data } = await dispatch(
        messagesApi.endpoints.sendMessage.initiate(
          { bookingId, idempotencyKey, data: { text } },
          { track: false },
        ),
      );
      dispatch(sendFinished({ idempotencyKey, sequence: data?.sequence }));
      message = getState().outbox.queue[0];
    }
  };
}

/** Sends a new message, or retries a failed one under its original idempotency key. */
export function submitMessage(message: OutboxMessage): AppThunk {
  return async (dispatch, getState) => {
    const isIdle = getState().outbox.queue.length === 0;
    dispatch(messageQueued(message));
    if (isIdle) {
      await dispatch(sendQueuedMessages());
    }
  };
}
