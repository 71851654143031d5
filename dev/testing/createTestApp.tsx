import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../../src/App';
import type { Locale } from '../../src/libs/i18n';
import type { StackRoutes } from '../../src/navigation/routes';
import { createTokenStore } from '../../src/services/token.service';
import type { User } from '../../src/types/api.generated';
import { buildTraveller } from './fixtures/users';
import {
  createInMemoryDependencies,
  type InMemoryDependencies,
} from './inMemoryDependencies';
import { startFakeServers, type FakeServers } from './startFakeServers';

/** The whole app on in-memory dependencies and the fake servers. */
export interface TestApp extends FakeServers {
  dependencies: InMemoryDependencies;
  /** Starts the app, on its first screen or on the screen `name` above the tabs. */
  launch<Name extends keyof StackRoutes>(
    name?: Name,
    params?: StackRoutes[Name],
  ): Promise<void>;
  /** Ends the app's process. The storage stays for the next `launch`. */
  terminate(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  setAppState(state: AppStateStatus): Promise<void>;
}

interface TestAppOptions {
  /** `null` starts signed out. */
  user?: User | null;
  locale?: Locale;
}

export async function createTestApp({
  user = buildTraveller(),
  locale = 'en',
}: TestAppOptions = {}): Promise<TestApp> {
  const servers = await startFakeServers();
  const hideSplashScreen = jest.fn(async () => {});
  const dependencies = createInMemoryDependencies({
    config: { apiUrl: servers.api.url, appVersion: '1.0.0' },
    splashScreen: { hide: hideSplashScreen },
  });
  const setAppState = mockAppState();

  await dependencies.storage.setItem(
    'persist:preferences',
    JSON.stringify({ locale: JSON.stringify(locale) }),
  );
  if (user) {
    servers.api.setResponse('GET /me', { ...user, locale });
    await createTokenStore(dependencies.secureStore).saveTokens({
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
    });
  }

  return {
    ...servers,
    dependencies,
    setAppState,
    setOnline: isOnline => act(async () => dependencies.setOnline(isOnline)),
    async launch(name, params) {
      hideSplashScreen.mockClear();
      const routes = name && [
        ...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]),
        { name, params },
      ];
      render(
        <App
          dependencies={dependencies}
          initialNavigationState={routes && { routes }}
        />,
      );
      await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
    },
    async terminate() {
      await setAppState('background');
      screen.unmount();
    },
  };
}

/** Returns a function that emits an `AppState` change. */
function mockAppState(): TestApp['setAppState'] {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return state =>
    act(async () => listeners.forEach(listener => listener(state)));
}
