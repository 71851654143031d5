import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { useIsOnline } from './useStore';

/** Keeps the socket connected while the caller is mounted and the device is online. */
export function useRealtimeConnection(): void {
  const { realtimeClient } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    realtimeClient.connect();
    // A socket that was suspended in the background may be half-open, so it is replaced.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        realtimeClient.connect();
      }
    });
    return () => {
      subscription.remove();
      realtimeClient.disconnect();
    };
  }, [isOnline, realtimeClient]);
}
