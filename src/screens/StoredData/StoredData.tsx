import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  Header,
  InfoRow,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';

const CATEGORIES = [
  { name: 'profile', icon: 'account-outline' },
  { name: 'requests', icon: 'tag-outline' },
  { name: 'passports', icon: 'passport' },
  { name: 'bookings', icon: 'ticket-confirmation-outline' },
  { name: 'licences', icon: 'file-certificate-outline' },
  { name: 'device', icon: 'cellphone' },
] as const;
const FACTS = ['audience', 'retention'] as const;

export function StoredDataScreen({
  navigation,
}: StackScreenProps<'StoredData'>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'storedData' });

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <Notice
          tone="success"
          icon="shield-lock-outline"
          message={t('intro')}
        />
        {CATEGORIES.map(({ name, icon }) => (
          <Card key={name}>
            <InfoRow
              icon={icon}
              tone="accent"
              title={t(`${name}.title`)}
              description={t(`${name}.content`)}
            />
            <Divider />
            {FACTS.map(fact => (
              <View key={fact} accessible>
                <Text variant="footnote" color="textMuted">
                  {t(fact)}
                </Text>
                <Text variant="subhead">{t(`${name}.${fact}`)}</Text>
              </View>
            ))}
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
