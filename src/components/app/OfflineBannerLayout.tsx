import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../libs/theme';
import { useIsOnline } from '../../store/hooks';
import { Icon, Text } from '../ui';

/** Shows the offline banner above every screen. The banner then takes the top inset. */
export function OfflineBannerLayout({
  children,
}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('errors');
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <View style={styles.layout}>
      {!isOnline && (
        <View
          accessible
          role="alert"
          style={[styles.banner, { paddingTop: insets.top }]}
        >
          <StatusBar barStyle="light-content" />
          <Icon name="wifi-off" size={15} color="onImage" />
          <Text variant="footnote" weight="semibold" color="onImage">
            {t('offline')}
          </Text>
          <Text variant="footnote" color="onImageMuted">
            {t('offlineHint')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.imageBackground,
  },
}));
