import {
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';
import type { StackRoutes } from './routes';

interface ScreenActions {
  closeScreen: () => void;
  replaceScreen: <Name extends keyof StackRoutes>(
    name: Name,
    params: StackRoutes[Name],
  ) => void;
}

/**
 * Navigation for after a call to the server. `goBack` and `replace` act on the top screen, which may
 * be another one by then. These act on the caller's screen, and do nothing once it has closed.
 */
export function useScreenActions(): ScreenActions {
  const navigation = useNavigation();
  const route = useRoute();

  // A stack applies an action to its source route only if the action targets that stack.
  function dispatchToOwnRoute(action: StackActionType): void {
    const stack = navigation.getState();
    if (stack?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...action, target: stack.key });
    }
  }

  return {
    closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
    replaceScreen: (name, params) =>
      dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
