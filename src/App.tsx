import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { PreferencesProvider } from './components/app/PreferencesProvider';
import { RootNavigator } from './navigation/RootNavigator';
import {
  DependenciesProvider,
  type AppDependencies,
} from './services/dependencies';
import { StoreProvider } from './store/StoreProvider';

interface AppProps {
  dependencies: AppDependencies;
  initialNavigationState?: InitialState;
}

export function App({
  dependencies,
  initialNavigationState,
}: AppProps): ReactElement {
  const { SafeAreaProvider } = dependencies;
  return (
    <DependenciesProvider dependencies={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StoreProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <RootNavigator initialState={initialNavigationState} />
                </ErrorBoundary>
              </PreferencesProvider>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesProvider>
  );
}
