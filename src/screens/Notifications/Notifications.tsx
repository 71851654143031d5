import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/data';
import {
  Divider,
  EmptyState,
  Header,
  IconButton,
  Screen,
  useToast,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { spacing } from '../../libs/theme';
import {
  createOpenAction,
  getNotificationRoute,
} from '../../navigation/notifications/targetRoute';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useUnreadCounts,
} from '../../store/api/notifications.api';
import {
  useCurrentUser,
  useIsOnline,
  useLiveRefetch,
  useUserRoom,
} from '../../store/hooks';
import type { Notification } from '../../types/api.generated';
import { NotificationRow, NotificationRowSkeleton } from './NotificationRow';

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isAgent = useCurrentUser().role === 'agent';
  const hasUnread = useUnreadCounts().total > 0;
  const [markRead] = useMarkNotificationsReadMutation();
  const query = useListNotificationsInfiniteQuery();
  useLiveRefetch(query, useUserRoom(), ['notification.created']);

  function openNotification(notification: Notification): void {
    if (!notification.readAt) {
      void markRead({ resourceId: notification.id });
    }
    navigation.dispatch(createOpenAction(getNotificationRoute(notification)));
  }

  async function markAllRead(): Promise<void> {
    const { error } = await markRead({});
    if (error) {
      showToast(getErrorMessage(error), 'alert-circle');
    }
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <Header
        title={t('title')}
        onBack={navigation.goBack}
        end={
          hasUnread && (
            <IconButton
              icon="check-all"
              label={t('markAllRead')}
              isDisabled={!isOnline}
              onPress={markAllRead}
            />
          )
        }
      />
      <PagedList
        query={query}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={openNotification}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        itemSkeleton={<NotificationRowSkeleton />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('empty.title')}
            message={t(isAgent ? 'empty.agent' : 'empty.traveller')}
            action={{
              label: t('empty.action'),
              variant: 'outline',
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: spacing.sm },
});
