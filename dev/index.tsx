// The main module of debug builds, named in MainApplication.kt and ReactNativeDelegate.swift.
import type { ReactElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { getApiUrl } from '../src/services/native/config';
import { createNativeDependencies } from '../src/services/native/nativeDependencies';
import { buildSampleNotification, createFakePush } from './fakePushService';
import { LOCAL_ISSUER_CLIENT_ID, LOCAL_ISSUER_PATH } from './localIssuer';

const { createPushService, emitPushMessage } = createFakePush();

const dependencies = {
  ...createNativeDependencies({
    issuer: getApiUrl() + LOCAL_ISSUER_PATH,
    clientId: LOCAL_ISSUER_CLIENT_ID,
    dangerouslyAllowInsecureHttpRequests: true,
  }),
  createPushService,
};

function DevApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

DevSettings.addMenuItem('Emit a push message', () =>
  emitPushMessage(buildSampleNotification()),
);
AppRegistry.registerComponent(appName, () => DevApp);
