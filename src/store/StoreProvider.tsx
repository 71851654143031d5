import { setupListeners } from '@reduxjs/toolkit/query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useDependencies } from '../services/dependencies';
import { connectivityChanged } from './connection.slice';
import { ServicesContext } from './services';
import { loadStore, type LoadedStore } from './store';

/** Renders nothing, behind the splash screen, until the stored state is loaded. */
export function StoreProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const dependencies = useDependencies();
  const [loadedStore, setLoadedStore] = useState<LoadedStore>();

  useEffect(() => {
    void loadStore(dependencies).then(setLoadedStore);
  }, [dependencies]);

  useEffect(() => loadedStore && subscribeToDevice(loadedStore), [loadedStore]);

  if (!loadedStore) {
    return null;
  }
  return (
    <Provider store={loadedStore.store}>
      <ServicesContext value={loadedStore.services}>{children}</ServicesContext>
    </Provider>
  );
}

/** Feeds focus and connectivity to the store. Returns the unsubscribe function. */
function subscribeToDevice({ store, services }: LoadedStore): () => void {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(actions.onFocus());
      } else {
        dispatch(actions.onFocusLost());
        void services.flushStorage();
      }
    });
    const unsubscribeConnectivity =
      services.dependencies.connectivity.subscribe(isOnline => {
        if (isOnline !== store.getState().connection.isOnline) {
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? actions.onOnline() : actions.onOffline());
        }
      });
    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
    };
  });
}
