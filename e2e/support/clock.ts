import { anonymousApi } from './apiClient';
import { API_URL } from './environment';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Advances the server's clock and runs its due jobs. The test needs the `@clock` tag. */
export async function advanceClock(advanceSeconds: number): Promise<void> {
  await anonymousApi.post('/dev/clock', { advanceSeconds });
}

/** Today's UTC date by the server's clock, as `YYYY-MM-DD`. */
export async function getServerDate(): Promise<string> {
  const response = await fetch(`${API_URL}/healthz`);
  return response.headers.get('X-Server-Time')!.slice(0, 10);
}

/** Adds `dayCount` days to a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return addSeconds(date, dayCount * DAY_SECONDS).slice(0, 10);
}

export function addSeconds(instant: string, seconds: number): string {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}
