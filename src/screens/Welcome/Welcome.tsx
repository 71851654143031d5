import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../../assets/artwork/logo.svg';
import { LanguageToggle, WelcomeArtwork } from '../../components/auth';
import { Button, Text } from '../../components/ui';
import { createStyles, spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.container}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.artwork, { paddingTop: insets.top }]}>
        <WelcomeArtwork />
        <LanguageToggle />
      </View>
      <View
        style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={styles.brand}>
          <View aria-hidden>
            <Logo width={48} height={48} />
          </View>
          <Text
            role="heading"
            variant="largeTitle"
            weight="regular"
            color="onImage"
            maxFontSizeMultiplier={1.2}
            style={styles.wordmark}
          >
            {t('welcome.wordmarkStart')}
            <Text
              weight="bold"
              maxFontSizeMultiplier={1.2}
              style={styles.wordmark}
            >
              {t('welcome.wordmarkEnd')}
            </Text>
          </Text>
        </View>
        <Text
          variant="title"
          weight="regular"
          color="onImage"
          style={styles.tagline}
        >
          {t('welcome.tagline')}
        </Text>
        <Button
          variant="onImage"
          label={t('createAccount')}
          onPress={() => navigation.navigate('RoleChoice')}
        />
        <Button
          variant="onImageOutline"
          label={t('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.imageBackground },
  container: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    alignItems: 'flex-end',
    minHeight: 200,
    paddingHorizontal: 20,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wordmark: { fontSize: 40, lineHeight: 56 },
  tagline: { marginTop: -spacing.xs, marginBottom: spacing.lg, fontSize: 19 },
}));
