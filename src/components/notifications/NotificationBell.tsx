import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCounts } from '../../store/api/notifications.api';
import { IconButton } from '../ui';
import { UnreadBadge } from './UnreadBadge';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { total } = useUnreadCounts();
  const label = t('title');

  return (
    <View>
      <IconButton
        icon="bell-outline"
        iconSize={26}
        label={total > 0 ? t('labelWithUnread', { label, total }) : label}
        onPress={() => navigation.navigate('Notifications')}
      />
      <UnreadBadge count={total} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { top: 3, end: 1 } });
