import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NotificationBell } from '../../components/notifications';
import { Header, Screen, SettingsRow } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../services/dependencies';
import { useCurrentUser } from '../../store/hooks';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({
  navigation,
}: TabScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { appVersion } = useDependencies().config;
  const user = useCurrentUser();
  const hasNotifications = user.role !== 'reviewer';

  return (
    <Screen>
      <Header
        title={t('title')}
        end={hasNotifications && <NotificationBell />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard user={user} />
        <SettingsSection title={t('section.details')}>
          <SettingsRow
            icon="account-edit-outline"
            label={t('profile.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <SettingsRow
            icon="lock-outline"
            label={t(
              user.hasPassword
                ? 'password.change.title'
                : 'password.create.title',
            )}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </SettingsSection>
        <SettingsSection title={t('section.preferences')}>
          <LanguageRow />
          <AppearanceRow />
          {hasNotifications && (
            <SettingsRow
              icon="bell-outline"
              label={t('notifications.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
        </SettingsSection>
        <SettingsSection title={t('section.about')}>
          <SettingsRow
            icon="shield-lock-outline"
            label={t('storedData.title')}
            onPress={() => navigation.navigate('StoredData')}
          />
          <SettingsRow
            icon="text-box-outline"
            label={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <SettingsRow
            icon="information-outline"
            label={t('version')}
            value={appVersion}
          />
        </SettingsSection>
        <View>
          <SignOutRow />
          <SettingsRow
            isDestructive
            icon="trash-can-outline"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
