import { createRealtimePushService } from '../src/services/push.service';
import type {
  PushListener,
  PushService,
  PushTransport,
} from '../src/services/push.service';
import type { Notification } from '../src/types/api.generated';

export interface FakePush {
  createPushService(transport: PushTransport): PushService;
  /** Delivers `notification` locally, without the server. */
  emitPushMessage(notification: Notification): void;
}

/** A `PushService` that emits local events, in addition to those of the server. */
export function createFakePush(): FakePush {
  const listeners = new Set<PushListener>();

  return {
    createPushService(transport) {
      const realtimePushService = createRealtimePushService(transport);
      return {
        register: realtimePushService.register,
        onMessage(listener) {
          const unsubscribe = realtimePushService.onMessage(listener);
          listeners.add(listener);
          return () => {
            unsubscribe();
            listeners.delete(listener);
          };
        },
      };
    },
    emitPushMessage: notification =>
      listeners.forEach(listener => listener(notification)),
  };
}

/** The notification that the dev entries' "emit" commands send. */
export function buildSampleNotification(): Notification {
  return {
    id: '00000000-0000-4000-8000-000000000000',
    type: 'offer_created',
    origin: 'LHR',
    destination: 'DXB',
    agencyName: 'Marsa Voyages',
    price: { amount: '1236.00', currency: 'GBP' },
    createdAt: new Date().toISOString(),
  };
}
