import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnreadBadge } from '../components/notifications';
import { Icon, Text, type IconName } from '../components/ui';
import { spacing } from '../libs/theme';
import { useUnreadCounts } from '../store/api/notifications.api';
import type { TabRoutes } from './routes';

/** A shorter bar clips Arabic labels. */
const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<
  keyof TabRoutes,
  { focused: IconName; unfocused: IconName }
> = {
  Requests: { focused: 'tag', unfocused: 'tag-outline' },
  Pools: { focused: 'account-group', unfocused: 'account-group-outline' },
  Market: { focused: 'storefront', unfocused: 'storefront-outline' },
  MyOffers: { focused: 'tag-multiple', unfocused: 'tag-multiple-outline' },
  Bookings: {
    focused: 'ticket-confirmation',
    unfocused: 'ticket-confirmation-outline',
  },
  Agencies: { focused: 'check-decagram', unfocused: 'check-decagram-outline' },
  Deletions: { focused: 'account-remove', unfocused: 'account-remove-outline' },
  Account: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

export const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['navigation', 'notifications']);
  const insets = useSafeAreaInsets();
  const { requests, offers, bookings } = useUnreadCounts();
  const unreadCountsByTab: Partial<Record<keyof TabRoutes, number>> = {
    Requests: requests,
    MyOffers: offers,
    Bookings: bookings,
  };

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...getTabOptions(route.name, unreadCountsByTab[route.name] ?? 0, t),
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
          elevation: 0,
        },
      })}
    >
      {children}
    </Tab.Navigator>
  );
}

function getTabOptions(
  name: keyof TabRoutes,
  unreadCount: number,
  t: TFunction<['navigation', 'notifications']>,
): BottomTabNavigationOptions {
  const icons = TAB_ICONS[name];
  const label = t(name);
  return {
    headerShown: false,
    tabBarAccessibilityLabel:
      unreadCount > 0
        ? t('notifications:labelWithUnread', { label, total: unreadCount })
        : label,
    tabBarLabelPosition: 'below-icon',
    tabBarIcon: ({ focused }) => (
      <>
        <Icon
          name={focused ? icons.focused : icons.unfocused}
          size={26}
          color={focused ? 'text' : 'textMuted'}
        />
        <UnreadBadge count={unreadCount} style={styles.badge} />
      </>
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        weight="bold"
        color={focused ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label.toUpperCase()}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({ badge: { top: -5, start: 18 } });
