import { createContext, useContext } from 'react';
import type { AppDependencies } from '../services/dependencies';
import type { HttpClient } from '../services/http.service';
import type { RealtimeClient } from '../services/realtime.service';
import type { TokenStore } from '../services/token.service';

/** The services that belong to one store. Thunks receive them as their third argument. */
export interface StoreServices {
  dependencies: AppDependencies;
  tokenStore: TokenStore;
  httpClient: HttpClient;
  realtimeClient: RealtimeClient;
  flushStorage: () => Promise<unknown>;
}

export const ServicesContext = createContext<StoreServices | null>(null);

export function useServices(): StoreServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a StoreProvider ancestor');
  }
  return services;
}
