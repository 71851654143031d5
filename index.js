import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { getGoogleClient } from './src/services/native/config';
import { createNativeDependencies } from './src/services/native/nativeDependencies';

const dependencies = createNativeDependencies(getGoogleClient());

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
