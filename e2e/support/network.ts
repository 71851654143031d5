import type { Page } from '@playwright/test';
import type { Problem } from '../../src/types/api.generated';

type RestoreApi = () => Promise<void>;

const INTERNAL_PROBLEM: Problem = {
  title: 'Internal Server Error',
  status: 500,
  code: 'internal',
  detail: 'failure injected by failApi',
};

/** Holds the page's calls to `pathGlob`, such as `/requests*`, until the result is called. */
export async function stallApi(
  page: Page,
  pathGlob: string,
): Promise<RestoreApi> {
  let resumeCalls: () => void;
  const resumed = new Promise<void>(resolve => (resumeCalls = resolve));
  await page.route(`/api${pathGlob}`, async route => {
    await resumed;
    await route.fallback();
  });
  return async () => resumeCalls();
}

/** Answers the page's calls to `pathGlob` with a problem, until the result is called. */
export async function failApi(
  page: Page,
  pathGlob: string,
  overrides: Partial<Problem> = {},
): Promise<RestoreApi> {
  const problem = { ...INTERNAL_PROBLEM, ...overrides };
  await page.route(`/api${pathGlob}`, route =>
    route.fulfill({ status: problem.status, json: problem }),
  );
  return () => page.unroute(`/api${pathGlob}`);
}

export async function goOffline(page: Page): Promise<RestoreApi> {
  await page.context().setOffline(true);
  return () => page.context().setOffline(false);
}
