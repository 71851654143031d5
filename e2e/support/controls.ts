import type { Page } from '@playwright/test';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
