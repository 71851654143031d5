import { test as base, expect } from '@playwright/test';
import type { BrowserContext, Page } from '@playwright/test';
import type { i18n } from 'i18next';
import {
  DIRECTION_KEY,
  SECURE_STORE_PREFIX,
} from '../../dev/browser/storageKeys';
import { createI18n } from '../../src/libs/i18n/createI18n';
import { isRtlLocale } from '../../src/libs/i18n/locale';
import type { Locale } from '../../src/libs/i18n/locale';
import { signIn } from './apiClient';
import type { Credentials } from './apiClient';
import { PREVIEW_URL } from './environment';

export type Translate = i18n['t'];

export interface TestOptions {
  language: Locale;
}

interface Fixtures {
  /** Translates a key, such as `account:title`, into the test's language. */
  t: Translate;
  /** Opens the app in a new browser context, signed in if `user` is given. */
  openApp: (user?: Credentials) => Promise<Page>;
}

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createI18n(language).t),

  openApp: async ({ browser, language }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async user => {
      const localStorage = await buildLocalStorage(language, user);
      const context = await browser.newContext({
        locale: language,
        reducedMotion: 'reduce',
        storageState: {
          cookies: [],
          origins: [{ origin: PREVIEW_URL, localStorage }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

async function buildLocalStorage(language: Locale, user?: Credentials) {
  const entries = [
    { name: DIRECTION_KEY, value: isRtlLocale(language) ? 'rtl' : 'ltr' },
  ];
  if (user) {
    const { accessToken, refreshToken } = await signIn(user);
    entries.push({
      name: `${SECURE_STORE_PREFIX}session`,
      value: JSON.stringify({ accessToken, refreshToken }),
    });
  }
  return entries;
}
