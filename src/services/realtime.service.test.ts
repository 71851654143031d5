import { waitFor } from '@testing-library/react-native';
import { startFakeServers } from '../../dev/testing/startFakeServers';
import { createRealtimeClient, type RealtimeClient } from './realtime.service';
import {
  getReconnectDelayMs,
  HEARTBEAT_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
} from './socket.service';

const event = {
  type: 'offer.created',
  room: 'request:1',
  resourceId: 'offer-1',
} as const;
let client: RealtimeClient | undefined;

async function connectAndSubscribe({ isTokenExpired = false } = {}) {
  const { api, sockets } = await startFakeServers();
  sockets.rejectToken('expired');
  const listener = { onEvent: jest.fn(), onSubscribed: jest.fn() };
  const refreshAccessToken = jest.fn(async () => 'valid');
  client = createRealtimeClient({
    url: `${api.url.replace('http', 'ws')}/ws`,
    tokenSource: {
      getAccessToken: async () => (isTokenExpired ? 'expired' : 'valid'),
      refreshAccessToken,
    },
    onStatusChange: jest.fn(),
  });
  const unsubscribe = client.subscribe(event.room, listener);
  client.connect();
  await waitFor(() => expect(listener.onSubscribed).toHaveBeenCalled());
  return { sockets, listener, unsubscribe, refreshAccessToken };
}

afterEach(() => {
  client?.disconnect();
  jest.useRealTimers();
});

describe('createRealtimeClient', () => {
  it("delivers a room's events", async () => {
    const { sockets, listener } = await connectAndSubscribe();

    sockets.replayEvent(event);

    await waitFor(() => expect(listener.onEvent).toHaveBeenCalledWith(event));
  });

  it('subscribes again after the connection drops', async () => {
    const { sockets, listener } = await connectAndSubscribe();

    sockets.closeConnections();

    await waitFor(() => expect(listener.onSubscribed).toHaveBeenCalledTimes(2));
  });

  it('replaces a connection that misses its heartbeat', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate'],
    });
    const { sockets, listener } = await connectAndSubscribe();
    listener.onSubscribed.mockClear();
    sockets.makeConnectionsHalfOpen();

    await jest.advanceTimersByTimeAsync(
      HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS,
    );

    await waitFor(() => expect(listener.onSubscribed).toHaveBeenCalled(), {
      timeout: 600_000,
    });
  });

  it('refreshes an access token that the server rejects', async () => {
    const { refreshAccessToken } = await connectAndSubscribe({
      isTokenExpired: true,
    });

    expect(refreshAccessToken).toHaveBeenCalledWith('expired');
  });

  it('keeps a room while another listener remains', async () => {
    const { sockets, listener } = await connectAndSubscribe();

    client?.subscribe(event.room, {})();
    sockets.replayEvent(event);

    await waitFor(() => expect(listener.onEvent).toHaveBeenCalled());
  });

  it('leaves a room with its last listener', async () => {
    const { sockets, unsubscribe } = await connectAndSubscribe();

    unsubscribe();

    await waitFor(() => expect(sockets.getSubscribedRooms()).toEqual([]));
  });
});

describe('getReconnectDelayMs', () => {
  it.each([
    [0, 250, 500],
    [3, 2000, 4000],
    [40, 15_000, 30_000],
  ])('after %i failures is from %i to %i ms', (failureCount, minMs, maxMs) => {
    const actual = getReconnectDelayMs(failureCount);

    expect(actual).toBeGreaterThanOrEqual(minMs);
    expect(actual).toBeLessThanOrEqual(maxMs);
  });
});
