import { createContext, useContext } from 'react';
import type {
  ComponentType,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';
import type { AppLinks } from './appLinks.service';
import type { Clipboard } from './clipboard.service';
import type { Connectivity } from './connectivity.service';
import type { DatePickerComponent } from './datePicker.service';
import type { FileCache } from './fileCache.service';
import type { FilePicker } from './filePicker.service';
import type { GoogleSignIn } from './googleSignIn.service';
import type { LayoutDirection } from './layoutDirection.service';
import type { PushService, PushTransport } from './push.service';
import type { SplashScreen } from './splashScreen.service';
import type { KeyValueStorage, SecureStore } from './storage.service';

export interface AppConfig {
  /** The absolute base URL of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** The configuration and device capabilities that an entry point passes to `App`. */
export interface AppDependencies {
  config: AppConfig;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  filePicker: FilePicker;
  fileCache: FileCache;
  DatePicker: DatePickerComponent;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  clipboard: Clipboard;
  googleSignIn: GoogleSignIn;
  createPushService: (transport: PushTransport) => PushService;
  appLinks: AppLinks;
  splashScreen: SplashScreen;
  layoutDirection: LayoutDirection;
  restartApp: () => void;
}

const DependenciesContext = createContext<AppDependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  );
}

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesProvider ancestor');
  }
  return dependencies;
}
