export const LOCALES = ['en', 'ar'] as const;

export type Locale = (typeof LOCALES)[number];

/** Maps a language tag such as `ar-AE` or `ar_EG` to a supported locale. */
export function resolveLocale(languageTag: string | null | undefined): Locale {
  return languageTag?.split(/[-_]/)[0] === 'ar' ? 'ar' : 'en';
}

export function isRtlLocale(locale: Locale): boolean {
  return locale === 'ar';
}
