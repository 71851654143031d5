import { version } from '../../app.json';
import type { AppDependencies } from '../../src/services/dependencies';
import { buildSampleNotification, createFakePush } from '../fakePushService';
import { PhoneSafeAreaProvider } from './phone/PhoneSafeAreaProvider';
import { appLinks } from './services/appLinks';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { connectivity } from './services/connectivity';
import { fileCache } from './services/fileCache';
import { filePicker } from './services/filePicker';
import { googleSignIn } from './services/googleSignIn';
import { createLayoutDirection } from './services/layoutDirection';
import { createLocalStorage } from './services/storage';
import { SECURE_STORE_PREFIX, STORAGE_PREFIX } from './storageKeys';

export function createBrowserDependencies(): AppDependencies {
  const { createPushService, emitPushMessage } = createFakePush();
  // For the browser's console.
  Object.assign(window, {
    emitPushMessage: () => emitPushMessage(buildSampleNotification()),
  });

  return {
    config: { apiUrl: `${window.location.origin}/api`, appVersion: version },
    secureStore: createLocalStorage(SECURE_STORE_PREFIX),
    storage: createLocalStorage(STORAGE_PREFIX),
    connectivity,
    filePicker,
    fileCache,
    DatePicker: BrowserDatePicker,
    SafeAreaProvider: PhoneSafeAreaProvider,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    googleSignIn,
    createPushService,
    appLinks,
    splashScreen: { hide: async () => {} },
    layoutDirection: createLayoutDirection(),
    restartApp: () => window.location.reload(),
  };
}
