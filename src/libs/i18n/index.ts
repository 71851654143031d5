export { createI18n } from './createI18n';
export { isRtlLocale, LOCALES, resolveLocale, type Locale } from './locale';
export { useLocale } from './useLocale';
