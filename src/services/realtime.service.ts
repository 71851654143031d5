import type { RealtimeEvent } from '../types/api.generated';
import { createReconnectingSocket, type SocketOptions } from './socket.service';

export type Room =
  | `${'request' | 'pool' | 'booking' | 'user'}:${string}`
  | 'market';

export interface RoomListener {
  onEvent?: (event: RealtimeEvent) => void;
  /** Called after each subscription, when events may have been missed. */
  onSubscribed?: () => void;
}

export interface RealtimeClient {
  /** Opens a new connection, replacing any that exists. */
  connect(): void;
  disconnect(): void;
  /** The subscription survives reconnects. Returns the unsubscribe function. */
  subscribe(room: Room, listener: RoomListener): () => void;
}

export function createRealtimeClient(
  options: Pick<SocketOptions, 'url' | 'tokenSource' | 'onStatusChange'>,
): RealtimeClient {
  const listenersByRoom = new Map<string, Set<RoomListener>>();

  const socket = createReconnectingSocket({
    ...options,
    onOpen() {
      for (const room of listenersByRoom.keys()) {
        socket.sendCommand({ type: 'subscribe', room });
      }
    },
    onMessage(message) {
      listenersByRoom.get(message.room ?? '')?.forEach(listener => {
        if ('resourceId' in message) {
          listener.onEvent?.(message);
        } else if (message.type === 'subscribed') {
          listener.onSubscribed?.();
        }
      });
    },
  });

  function subscribe(room: Room, listener: RoomListener): () => void {
    const listeners = listenersByRoom.get(room) ?? new Set();
    listenersByRoom.set(room, listeners.add(listener));
    if (listeners.size === 1) {
      socket.sendCommand({ type: 'subscribe', room });
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        listenersByRoom.delete(room);
        socket.sendCommand({ type: 'unsubscribe', room });
      }
    };
  }

  return { connect: socket.connect, disconnect: socket.disconnect, subscribe };
}
