import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../services/dependencies';
import { appLinkHandled, appLinkReceived } from '../../store/appLink.slice';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
} from '../../store/hooks';
import { createOpenAction, parseAppLink } from './targetRoute';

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

/**
 * Opens the stored link once, if the signed-in user has a screen for it. Call it above
 * the navigator: a mounting navigator overwrites what its children's effects dispatch.
 */
export function useOpenAppLink(): void {
  const dispatch = useAppDispatch();
  const { role } = useCurrentUser();
  const pendingUrl = useAppSelector(state => state.appLink.pendingUrl);
  const navigation = useNavigation();

  useEffect(() => {
    if (!pendingUrl) {
      return;
    }
    dispatch(appLinkHandled());
    const route = parseAppLink(pendingUrl, role);
    if (route) {
      navigation.dispatch(createOpenAction(route));
    }
  }, [dispatch, navigation, pendingUrl, role]);
}
