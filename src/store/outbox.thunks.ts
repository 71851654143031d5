import { messagesApi } from './api/messages.api';
import {
  messageQueued,
  sendFinished,
  type OutboxMessage,
} from './outbox.slice';
import type { AppThunk, RootState } from './store';

function selectNextMessage({ outbox }: RootState): OutboxMessage | undefined {
  return outbox.messages.find(({ idempotencyKey }) =>
    outbox.queuedKeys.includes(idempotencyKey),
  );
}

/** Sends one message at a time, so that the server numbers them in the order written. */
function sendQueuedMessages(): AppThunk {
  return async (dispatch, getState) => {
    let message = selectNextMessage(getState());
    while (message) {
      const { bookingId, idempotencyKey, text } = message;
      const { data } = await dispatch(
        messagesApi.endpoints.sendMessage.initiate(
          { bookingId, idempotencyKey, data: { text } },
          { track: false },
        ),
      );
      dispatch(sendFinished({ idempotencyKey, sequence: data?.sequence }));
      message = selectNextMessage(getState());
    }
  };
}

/** Sends a new message, or retries a failed one under its original idempotency key. */
export function submitMessage(message: OutboxMessage): AppThunk {
  return async (dispatch, getState) => {
    const isIdle = selectNextMessage(getState()) === undefined;
    dispatch(messageQueued(message));
    if (isIdle) {
      await dispatch(sendQueuedMessages());
    }
  };
}
