import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type {
  RealtimeCommand,
  RealtimeEvent,
  RealtimeReply,
} from '../../src/types/api.generated';

/** Speaks the `/ws` protocol and sends the events that a test gives it. */
export interface ReplayingSocketServer {
  /** Sends `event` to its room now, or to the room's next subscriber. */
  replayEvent(event: RealtimeEvent): void;
  rejectToken(accessToken: string): void;
  getSubscribedRooms(): string[];
  closeConnections(): void;
  /** Leaves the current connections open but silent, as after a network change. */
  makeConnectionsHalfOpen(): void;
  close(): void;
}

export function startReplayingSocketServer(
  httpServer: Server,
): ReplayingSocketServer {
  const socketServer = new WebSocketServer({ server: httpServer, path: '/ws' });
  const roomsBySocket = new Map<WebSocket, Set<string>>();
  const rejectedTokens = new Set<string>();
  const undeliveredEvents: RealtimeEvent[] = [];

  function replayEvent(event: RealtimeEvent): void {
    const subscribers = [...roomsBySocket].filter(([, rooms]) =>
      rooms.has(event.room),
    );
    subscribers.forEach(([socket]) => sendMessage(socket, event));
    if (subscribers.length === 0) {
      undeliveredEvents.push(event);
    }
  }

  function handleCommand(
    socket: WebSocket,
    { type, accessToken = '', room = '' }: RealtimeCommand,
  ): void {
    const rooms = roomsBySocket.get(socket);
    if (!rooms) {
      return;
    }
    if (type === 'authenticate' && rejectedTokens.has(accessToken)) {
      sendMessage(socket, { type: 'error', code: 'unauthenticated' });
      roomsBySocket.delete(socket);
      socket.close();
    } else if (type === 'subscribe') {
      rooms.add(room);
      sendMessage(socket, { type: 'subscribed', room });
      undeliveredEvents.splice(0).forEach(replayEvent);
    } else if (type === 'unsubscribe') {
      rooms.delete(room);
    } else if (type === 'ping') {
      sendMessage(socket, { type: 'pong' });
    }
  }

  function closeConnections(): void {
    socketServer.clients.forEach(socket => socket.terminate());
    roomsBySocket.clear();
  }

  socketServer.on('connection', socket => {
    roomsBySocket.set(socket, new Set());
    socket.on('message', data =>
      handleCommand(socket, JSON.parse(data.toString())),
    );
    socket.on('close', () => roomsBySocket.delete(socket));
  });

  return {
    replayEvent,
    rejectToken: accessToken => void rejectedTokens.add(accessToken),
    getSubscribedRooms: () =>
      [...roomsBySocket.values()].flatMap(rooms => [...rooms]),
    closeConnections,
    makeConnectionsHalfOpen: () => roomsBySocket.clear(),
    close() {
      socketServer.close();
      closeConnections();
    },
  };
}

function sendMessage(
  socket: WebSocket,
  message: RealtimeEvent | RealtimeReply,
): void {
  socket.send(JSON.stringify(message));
}
