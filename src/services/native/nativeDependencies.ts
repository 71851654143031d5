import AsyncStorage from '@react-native-async-storage/async-storage';
import Restart from 'react-native-restart';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { version } from '../../../app.json';
import type { AppDependencies } from '../dependencies';
import { createRealtimePushService } from '../push.service';
import { appLinks } from './appLinks';
import { clipboard } from './clipboard';
import { getApiUrl } from './config';
import { createConnectivity } from './connectivity';
import { pickDocument } from './documentPicker';
import { fileCache } from './fileCache';
import { createGoogleSignIn, type OidcClient } from './googleSignIn';
import { pickLibraryPhoto, takePhoto } from './imagePicker';
import { layoutDirection } from './layoutDirection';
import { NativeDatePicker } from './NativeDatePicker';
import { secureStore } from './secureStore';
import { splashScreen } from './splashScreen';

export function createNativeDependencies(
  oidcClient: OidcClient,
): AppDependencies {
  const apiUrl = getApiUrl();
  return {
    config: { apiUrl, appVersion: version },
    secureStore,
    // Only the default instance is excluded from iCloud backups.
    storage: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    filePicker: { pickDocument, pickLibraryPhoto, takePhoto },
    fileCache,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
    clipboard,
    googleSignIn: createGoogleSignIn(oidcClient),
    createPushService: createRealtimePushService,
    appLinks,
    splashScreen,
    layoutDirection,
    restartApp: () => Restart.restart(),
  };
}
