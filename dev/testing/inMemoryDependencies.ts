import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Clipboard } from '../../src/services/clipboard.service';
import type { ConnectivityListener } from '../../src/services/connectivity.service';
import type { AppDependencies } from '../../src/services/dependencies';
import type {
  CachedFile,
  FileCache,
} from '../../src/services/fileCache.service';
import type {
  Direction,
  LayoutDirection,
} from '../../src/services/layoutDirection.service';
import type { KeyValueStorage } from '../../src/services/storage.service';
import { createFakePush, type FakePush } from '../fakePushService';
import { InMemoryDatePicker } from './InMemoryDatePicker';

export interface InMemoryDependencies extends AppDependencies {
  setOnline(isOnline: boolean): void;
  openLink(url: string): void;
  emitPushMessage: FakePush['emitPushMessage'];
}

/**
 * Dependencies for Jest. Pickers and Google sign-in behave as if cancelled;
 * a test changes a result with `overrides` or `jest.spyOn`.
 */
export function createInMemoryDependencies(
  overrides: Partial<AppDependencies> = {},
): InMemoryDependencies {
  const connectivityListeners = new Set<ConnectivityListener>();
  const linkListeners = new Set<(url: string) => void>();
  let isOnline = true;

  return {
    config: { apiUrl: 'http://127.0.0.1:0', appVersion: '1.0.0' },
    secureStore: createInMemoryStorage(),
    storage: createInMemoryStorage(),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    filePicker: {
      pickDocument: async () => null,
      pickLibraryPhoto: async () => null,
      takePhoto: async () => null,
    },
    fileCache: createInMemoryFileCache(),
    DatePicker: InMemoryDatePicker,
    SafeAreaProvider,
    clipboard: createInMemoryClipboard(),
    googleSignIn: { signIn: async () => null },
    ...createFakePush(),
    appLinks: {
      getInitialUrl: async () => null,
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    splashScreen: { hide: async () => {} },
    layoutDirection: createInMemoryLayoutDirection(),
    restartApp: () => {},
    setOnline(value) {
      isOnline = value;
      connectivityListeners.forEach(listener => listener(isOnline));
    },
    openLink: url => linkListeners.forEach(listener => listener(url)),
    ...overrides,
  };
}

function createInMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

function createInMemoryFileCache(): FileCache {
  const filesById = new Map<string, CachedFile>();
  return {
    find: async file => filesById.get(file.id) ?? null,
    async download(file, { onProgress }) {
      const cachedFile = { ...file, uri: `file:///cache/${file.id}` };
      filesById.set(file.id, cachedFile);
      onProgress?.(1);
      return cachedFile;
    },
    open: async () => {},
    clear: async () => filesById.clear(),
  };
}

function createInMemoryClipboard(): Clipboard {
  let content = '';
  return {
    getText: async () => content,
    async setText(text) {
      content = text;
    },
  };
}

function createInMemoryLayoutDirection(): LayoutDirection {
  let currentDirection: Direction = 'ltr';
  return {
    getDirection: () => currentDirection,
    setDirection(direction) {
      currentDirection = direction;
    },
  };
}
