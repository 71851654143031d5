import type { TestApp } from './createTestApp';

/** Moves the server's clock to `instant`, and makes the app of `userId` read it by refetching `/me`. */
export function advanceServerClock(
  { api, sockets }: TestApp,
  userId: string,
  instant: string,
): void {
  api.setServerTime(instant);
  sockets.replayEvent({
    type: 'agency.status',
    room: `user:${userId}`,
    resourceId: 'agency-1',
  });
}
