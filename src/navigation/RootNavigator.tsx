import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { OfflineBannerLayout } from '../components/app/OfflineBannerLayout';
import { SheetProvider, ToastProvider } from '../components/ui';
import { useLocale } from '../libs/i18n';
import { useTheme } from '../libs/theme';
import { useDependencies } from '../services/dependencies';
import { CurrentUserContext, useAppSelector } from '../store/hooks/useStore';
import { useReceiveAppLinks } from './notifications/useAppLinks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  const { splashScreen } = useDependencies();
  const { colors, isDark } = useTheme();
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  const user = useAppSelector(state => state.session.user);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.border,
    },
  };

  useReceiveAppLinks();

  return (
    <View style={[styles.root, { direction }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        direction={direction}
        theme={navigationTheme}
        initialState={initialState}
        onReady={splashScreen.hide}
      >
        <ToastProvider>
          {/* The key unmounts a user's screens and open sheets together when the user changes. */}
          <CurrentUserContext key={user?.id} value={user}>
            <SheetProvider>
              <OfflineBannerLayout>
                {user ? <SignedInNavigator /> : <SignedOutNavigator />}
              </OfflineBannerLayout>
            </SheetProvider>
          </CurrentUserContext>
        </ToastProvider>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
