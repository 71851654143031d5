// Hermes has no Intl.PluralRules, without which i18next selects the wrong Arabic plural form.
import 'intl-pluralrules';
import { createInstance, type FormatterModule, type i18n } from 'i18next';
import { formatNumber } from '../format/numbers';
import { LOCALES, resolveLocale, type Locale } from './locale';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

/**
 * Writes interpolated numbers in the locale's digits. It replaces i18next's Intl-based
 * formatter, because Hermes on iOS ignores `numberingSystem`.
 */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language) =>
    typeof value === 'number'
      ? formatNumber(value, resolveLocale(language))
      : value,
};

/** Returns an initialized instance for `<I18nextProvider>`. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.use(numberFormatter).init({
    resources,
    lng: locale,
    supportedLngs: LOCALES,
    fallbackLng: 'en',
    ns: Object.keys(resources.en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
