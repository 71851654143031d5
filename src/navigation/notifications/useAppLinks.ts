import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../services/dependencies';
import { appLinkHandled, appLinkReceived } from '../../store/appLink.slice';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
} from '../../store/hooks';
import { parseAppLink, type TargetRoute } from './targetRoute';

/** Stores each incoming link, whether or not a user is signed in. */
export function useReceiveAppLinks(): void {
  const dispatch = useAppDispatch();
  const { appLinks } = useDependencies();

  useEffect(() => {
    const receiveUrl = (url: string | null) =>
      url && dispatch(appLinkReceived(url));
    void appLinks.getInitialUrl().then(receiveUrl);
    return appLinks.subscribe(receiveUrl);
  }, [appLinks, dispatch]);
}

/** Calls `onOpen` once for the stored link, if the signed-in user has a screen for it. */
export function useOpenAppLink(onOpen: (route: TargetRoute) => void): void {
  const dispatch = useAppDispatch();
  const { role } = useCurrentUser();
  const pendingUrl = useAppSelector(state => state.appLink.pendingUrl);
  const openRoute = useEffectEvent(onOpen);

  useEffect(() => {
    if (!pendingUrl) {
      return;
    }
    dispatch(appLinkHandled());
    const route = parseAppLink(pendingUrl, role);
    if (route) {
      openRoute(route);
    }
  }, [dispatch, pendingUrl, role]);
}
