import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Divider,
  Header,
  Notice,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { isolateLtr } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useUpdateSettingsMutation } from '../../store/api/account.api';
import { useCurrentUser, useIsOnline } from '../../store/hooks';
import type { NotificationSettings } from '../../types/api.generated';

const TOPICS = [
  { name: 'offers', icon: 'tag-outline' },
  { name: 'bookings', icon: 'ticket-confirmation-outline' },
  { name: 'messages', icon: 'message-text-outline' },
] as const;

export function NotificationSettingsScreen({
  navigation,
}: StackScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { getErrorMessage } = useErrorMessages();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [updateSettings, update] = useUpdateSettingsMutation();
  const audience = user.role === 'agent' ? 'agent' : 'traveller';
  // A switch moves at once, and moves back if saving fails.
  const settings =
    (update.isLoading && update.originalArgs?.notificationSettings) ||
    user.notificationSettings;

  const getSwitchProps = (name: keyof NotificationSettings) => ({
    label: t(`${name}.label`),
    value: settings[name],
    isDisabled: !isOnline,
    onChange: (value: boolean) =>
      updateSettings({ notificationSettings: { ...settings, [name]: value } }),
  });

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {update.error && (
          <Notice tone="danger" message={getErrorMessage(update.error)} />
        )}
        <SectionTitle title={t('topics')} />
        {TOPICS.map(({ name, icon }) => (
          <Fragment key={name}>
            <SwitchRow
              icon={icon}
              description={t(`${name}.${audience}`)}
              {...getSwitchProps(name)}
            />
            <Divider />
          </Fragment>
        ))}
        <SectionTitle title={t('delivery')} />
        <SwitchRow
          icon="email-outline"
          description={t('email.description', {
            email: isolateLtr(user.email),
          })}
          {...getSwitchProps('email')}
        />
        {!settings.email && (
          <Notice tone="accent" message={t('emailOffWarning')} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
