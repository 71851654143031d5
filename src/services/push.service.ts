import type { Notification } from '../types/api.generated';
import type { HttpClient } from './http.service';
import type { RealtimeClient } from './realtime.service';

export type PushListener = (notification: Notification) => void;

export interface PushService {
  /** Starts the delivery of messages addressed to `token`. Returns the function that stops it. */
  register(token: string): () => void;
  /** Returns the unsubscribe function. */
  onMessage(listener: PushListener): () => void;
}

export interface PushTransport {
  httpClient: Pick<HttpClient, 'sendRequest'>;
  realtimeClient: Pick<RealtimeClient, 'subscribe'>;
}

/**
 * The release implementation. There is no push vendor, so the token is the
 * user's id, and messages come from the `user:<id>` room while the app runs.
 */
export function createRealtimePushService({
  httpClient,
  realtimeClient,
}: PushTransport): PushService {
  const listeners = new Set<PushListener>();

  function deliverNotification(id: string): void {
    httpClient.sendRequest<Notification>({ url: `/notifications/${id}` }).then(
      notification => listeners.forEach(listener => listener(notification)),
      () => {}, // Delivery is best-effort: the notification list has the entry.
    );
  }

  return {
    register: token =>
      realtimeClient.subscribe(`user:${token}`, {
        onEvent(event) {
          if (event.type === 'notification.created') {
            deliverNotification(event.resourceId);
          }
        },
      }),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
