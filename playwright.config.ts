import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';
import type { TestOptions } from './e2e/support/fixtures';

// Tests tagged @clock advance the server's clock, so they run last and alone.
const CLOCK_TAG = /@clock/;
const concurrentTests = { grepInvert: CLOCK_TAG };
const clockTests = { grep: CLOCK_TAG, workers: 1 };
const specs = { testMatch: '*.spec.ts' };
const englishScreens = { testMatch: '*.screens.ts' };
const arabicScreens = { ...englishScreens, use: { language: 'ar' as const } };

const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', ...specs, ...concurrentTests },
    { name: 'e2e-clock', ...specs, ...clockTests, dependencies: ['e2e'] },
    { name: 'screens-en', ...englishScreens, ...concurrentTests },
    { name: 'screens-ar', ...arabicScreens, ...concurrentTests },
    {
      name: 'screens-en-clock',
      ...englishScreens,
      ...clockTests,
      dependencies: ['screens-en', 'screens-ar'],
    },
    {
      name: 'screens-ar-clock',
      ...arabicScreens,
      ...clockTests,
      dependencies: ['screens-en-clock'],
    },
  ],
  webServer: [
    {
      name: 'server',
      // -temporary creates and drops a database on the server of DATABASE_URL.
      command: 'go -C server run ./dev -temporary',
      url: `${API_URL}/healthz`,
      env: {
        HOST: '127.0.0.1',
        PORT: API_PORT,
        DATABASE_MAX_CONNECTIONS: '8',
        LOG_LEVEL: 'warn',
      },
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      timeout: 300_000,
      reuseExistingServer,
    },
    {
      name: 'preview',
      command:
        'npx vite build --logLevel error && npx vite preview --logLevel error',
      url: PREVIEW_URL,
      env: { PORT: API_PORT, PREVIEW_PORT },
      timeout: 300_000,
      reuseExistingServer,
    },
  ],
});
