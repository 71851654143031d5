import type {
  NavigationAction,
  NavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { NotificationBanner } from '../../components/notifications';
import { useMarkNotificationsReadMutation } from '../../store/api/notifications.api';
import type { Notification } from '../../types/api.generated';
import { getShownResourceId, isShownByRoute } from './focusedRoute';
import { createOpenAction, getNotificationRoute } from './targetRoute';
import { usePushMessages } from './usePushMessages';
import { useUnreadSync } from './useUnreadSync';

interface LayoutProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** The `layout` of a stack whose user receives notifications. */
export function renderNotificationLayout(props: LayoutProps): ReactElement {
  return <NotificationLayout {...props} />;
}

function NotificationLayout({
  state,
  navigation,
  children,
}: LayoutProps): ReactElement {
  const focusedRoute = state.routes[state.index]!;
  const [markRead] = useMarkNotificationsReadMutation();
  const [banner, setBanner] = useState<Notification | null>(null);

  if (banner && isShownByRoute(banner, focusedRoute)) {
    setBanner(null); // The user reached its screen without pressing it.
  }

  function openNotification(notification: Notification): void {
    setBanner(null);
    void markRead({ resourceId: notification.id });
    navigation.dispatch(createOpenAction(getNotificationRoute(notification)));
  }

  useUnreadSync(getShownResourceId(focusedRoute));
  usePushMessages(notification => {
    if (!isShownByRoute(notification, focusedRoute)) {
      setBanner(notification);
    }
  });

  return (
    <>
      {children}
      {banner && (
        <NotificationBanner
          key={banner.id}
          notification={banner}
          onPress={() => openNotification(banner)}
          onDismiss={() => setBanner(null)}
        />
      )}
    </>
  );
}
