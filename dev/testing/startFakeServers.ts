import { startFakeApiServer, type FakeApiServer } from './fakeApiServer';
import { buildPage } from './fixtures/market';
import { TEST_NOW } from './fixtures/users';
import {
  startReplayingSocketServer,
  type ReplayingSocketServer,
} from './replayingSocketServer';

export interface FakeServers {
  api: FakeApiServer;
  sockets: ReplayingSocketServer;
}

const LIST_ROUTES = [
  'GET /requests',
  'GET /pools',
  'GET /market',
  'GET /offers',
  'GET /bookings',
  'GET /notifications',
] as const;

const runningServers: FakeServers[] = [];

/** Starts the fake servers with empty lists. `stopFakeServers` runs after each test. */
export async function startFakeServers(): Promise<FakeServers> {
  const api = await startFakeApiServer();
  api.setServerTime(TEST_NOW);
  LIST_ROUTES.forEach(route => api.setResponse(route, buildPage([])));
  const servers = { api, sockets: startReplayingSocketServer(api.httpServer) };
  runningServers.push(servers);
  return servers;
}

export async function stopFakeServers(): Promise<void> {
  for (const { api, sockets } of runningServers.splice(0)) {
    sockets.close();
    await api.close();
  }
}
