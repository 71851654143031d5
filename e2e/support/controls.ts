import type { Page } from '@playwright/test';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Sets the date or time field `label` to `value`, such as `2027-03-12` or `13:40`. */
export async function pickDateOrTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const input = page.getByRole('dialog').getByRole('textbox', { name: label });
  await input.fill(value);
  await input.press('Enter');
}

/** Searches the open sheet for an airport or country `code`, and chooses it. */
export async function chooseSearchResult(
  page: Page,
  code: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(code);
  await sheet.getByRole('button', { name: new RegExp(`, ${code}$`) }).click();
}
