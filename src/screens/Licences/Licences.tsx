import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  Header,
  Screen,
  SectionTitle,
  Text,
} from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { NoticeRow } from './NoticeRow';
import notices from './notices.json';

export function LicencesScreen({
  navigation,
}: StackScreenProps<'Licences'>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'licences' });

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle title={t('data')} />
        <Card>
          <Text variant="footnote" selectable>
            {t('attribution')}
          </Text>
          <Divider />
          <Text variant="footnote" color="textMuted">
            {t('otherSources')}
          </Text>
        </Card>
        <SectionTitle title={t('notices')} />
        <View>
          {notices.map(notice => (
            <NoticeRow key={notice.name} {...notice} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
