import { useTranslation } from 'react-i18next';
import { isRtlLocale, resolveLocale, type Locale } from './locale';

export function useLocale(): { locale: Locale; isRtl: boolean } {
  const { i18n } = useTranslation();
  const locale = resolveLocale(i18n.language);
  return { locale, isRtl: isRtlLocale(locale) };
}
