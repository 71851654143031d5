import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, isRtlLocale, resolveLocale } from '../../libs/i18n';
import { ThemeProvider } from '../../libs/theme';
import { useDependencies } from '../../services/dependencies';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeLocale } from '../../store/session.thunks';

/** Provides the chosen language and appearance. Both default to the device's. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const { layoutDirection } = useDependencies();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const chosenLocale = useAppSelector(state => state.preferences.locale);
  const locale =
    chosenLocale ??
    resolveLocale(Intl.DateTimeFormat().resolvedOptions().locale);
  const i18n = useMemo(() => createI18n(locale), [locale]);

  useEffect(() => {
    // On first launch, the native layout direction may not match the device's language.
    const isRtl = layoutDirection.getDirection() === 'rtl';
    if (!chosenLocale && isRtl !== isRtlLocale(locale)) {
      void dispatch(changeLocale(locale));
    }
  }, [chosenLocale, dispatch, layoutDirection, locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
