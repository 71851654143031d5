import { useEffect, useEffectEvent } from 'react';
import type { Room, RoomListener } from '../../services/realtime.service';
import type {
  RealtimeEvent,
  RealtimeEventType,
} from '../../types/api.generated';
import { useServices } from '../services';
import { useCurrentUser } from './useStore';

/** The room of the events that change the signed-in user's lists. */
export function useUserRoom(): Room {
  return `user:${useCurrentUser().id}`;
}

/** Subscribes to `room` while the caller is mounted. */
export function useRoom(room: Room | undefined, listener: RoomListener): void {
  const { realtimeClient } = useServices();
  const onEvent = useEffectEvent((event: RealtimeEvent) =>
    listener.onEvent?.(event),
  );
  const onSubscribed = useEffectEvent(() => listener.onSubscribed?.());

  useEffect(
    () => room && realtimeClient.subscribe(room, { onEvent, onSubscribed }),
    [realtimeClient, room],
  );
}

interface RefetchableQuery {
  isUninitialized: boolean;
  refetch: () => Promise<{ requestId?: string }> & { requestId: string };
}

/**
 * Refetches `query` after each subscription to `room` and on its events (all of
 * them, or those in `eventTypes`), with one call in flight and one trailing.
 */
export function useLiveRefetch(
  { refetch, isUninitialized }: RefetchableQuery,
  room: Room | undefined,
  eventTypes?: readonly RealtimeEventType[],
): void {
  const { realtimeClient } = useServices();
  const isRelevant = useEffectEvent(
    (event: RealtimeEvent) => eventTypes?.includes(event.type) ?? true,
  );

  useEffect(() => {
    if (!room || isUninitialized) {
      return undefined;
    }
    let isSubscribed = true;

    async function refetchQuery(): Promise<void> {
      const call = refetch();
      const result = await call;
      // RTK Query joins a call that is in flight, whose response may predate the event.
      if (isSubscribed && result.requestId !== call.requestId) {
        void refetch();
      }
    }

    const unsubscribe = realtimeClient.subscribe(room, {
      onSubscribed: refetchQuery,
      onEvent: event => isRelevant(event) && refetchQuery(),
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [isUninitialized, realtimeClient, refetch, room]);
}
