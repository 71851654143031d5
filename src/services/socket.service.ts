import type {
  RealtimeCommand,
  RealtimeEvent,
  RealtimeReply,
} from '../types/api.generated';
import type { HttpClient } from './http.service';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** An authenticated WebSocket that reconnects until `disconnect` is called. */
interface ReconnectingSocket {
  /** Opens a new connection, replacing any that exists. */
  connect(): void;
  disconnect(): void;
  /** Drops `command` if the connection is not open. */
  sendCommand(command: RealtimeCommand): void;
}

export interface SocketOptions {
  url: string;
  tokenSource: Pick<HttpClient, 'getAccessToken' | 'refreshAccessToken'>;
  onOpen: () => void;
  onMessage: (message: RealtimeEvent | RealtimeReply) => void;
  onStatusChange: (status: 'connected' | 'reconnecting') => void;
}

/** Exponential backoff, with jitter so that clients don't return all at once. */
export function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createReconnectingSocket({
  url,
  tokenSource,
  onOpen,
  onMessage,
  onStatusChange,
}: SocketOptions): ReconnectingSocket {
  let socket: WebSocket | undefined;
  let connectionId = 0;
  let failureCount = 0;
  let rejectedToken: string | undefined;
  // One timer runs at a time: the heartbeat, its reply timeout or the reconnect delay.
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function sendCommand(command: RealtimeCommand): void {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(command));
    }
  }

  function sendHeartbeat(): void {
    sendCommand({ type: 'ping' });
    startTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function disconnect(): void {
    connectionId += 1;
    clearTimeout(timerId);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect(): void {
    disconnect();
    onStatusChange('reconnecting');
    startTimer(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket(accessToken: string): void {
    socket = new WebSocket(url);
    startTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    socket.onopen = () => {
      sendCommand({ type: 'authenticate', accessToken });
      onOpen();
      sendHeartbeat();
    };
    socket.onmessage = ({ data }) => {
      const message: RealtimeEvent | RealtimeReply = JSON.parse(data);
      if (message.type !== 'error') {
        failureCount = 0;
        onStatusChange('connected');
        if (message.type === 'pong') {
          startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        }
        onMessage(message);
      } else if (message.code === 'unauthenticated') {
        rejectedToken = accessToken;
        scheduleReconnect();
      } else if (message.code === 'unavailable') {
        scheduleReconnect();
      }
    };
    socket.onerror = () => {}; // A close event follows every error.
    socket.onclose = scheduleReconnect;
  }

  async function connect(): Promise<void> {
    disconnect();
    const expectedConnectionId = connectionId;
    const accessToken = await (rejectedToken
      ? tokenSource.refreshAccessToken(rejectedToken).catch(() => null)
      : tokenSource.getAccessToken());
    if (connectionId !== expectedConnectionId) {
      return;
    }
    if (accessToken) {
      openSocket(accessToken);
    } else {
      scheduleReconnect();
    }
  }

  return { connect, disconnect, sendCommand };
}
