import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from './environment';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const LAYOUT_DELAY_MS = 300;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
] as const;

/** Writes `build/screenshots/<name>.<language>.<color scheme>.<width>.png` for each variant. */
export async function capture(page: Page, name: string): Promise<void> {
  const language = await page.evaluate(() => navigator.language);
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${name}.${language}.${colorScheme}.${viewport.width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
