import path from 'node:path';
import type { Page } from '@playwright/test';
import type { AgencyInput, SignUpRole } from '../../src/types/api.generated';
import type { Credentials } from './apiClient';
import { clickButton, fillField, chooseSearchResult } from './controls';
import { getLatestEmailCode } from './emails';
import { ROOT_DIRECTORY } from './environment';
import type { TestFile } from './files';
import type { Translate } from './fixtures';

export const LICENCE_PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'server/dev/samples/licence.png',
);

export async function openSignIn(page: Page, t: Translate): Promise<void> {
  await clickButton(page, t('auth:slides.skip'));
  await clickButton(page, t('auth:signIn'));
}

export async function signInWithPassword(
  page: Page,
  t: Translate,
  { email, password }: Credentials,
): Promise<void> {
  await openSignIn(page, t);
  await fillField(page, t('auth:email'), email);
  await fillField(page, t('auth:password'), password);
  await clickButton(page, t('auth:signIn'));
}

/** Goes from the first slide to the email code screen. */
export async function createAccount(
  page: Page,
  t: Translate,
  role: SignUpRole,
  { email, password }: Credentials,
): Promise<void> {
  await clickButton(page, t('auth:slides.skip'));
  await clickButton(page, t('auth:createAccount'));
  await page.getByRole('radio', { name: t(`auth:role.${role}`) }).click();
  await clickButton(page, t('common:continue'));
  await fillField(page, t('auth:email'), email);
  await fillField(page, t('auth:password'), password);
  await clickButton(page, t('auth:createAccount'));
}

export async function enterEmailCode(
  page: Page,
  t: Translate,
  email: string,
): Promise<void> {
  const codeField = page.getByRole('textbox', { name: t('auth:code.label') });
  await codeField.waitFor();
  await codeField.fill(await getLatestEmailCode(email));
}

export async function completeProfile(page: Page, t: Translate): Promise<void> {
  await fillField(page, t('auth:profile.name'), 'Salma Darwish');
  await fillField(page, t('auth:profile.givenName'), 'Salma');
  await clickButton(page, t('auth:profile.country'));
  await chooseSearchResult(page, 'GB');
  await clickButton(page, t('common:continue'));
}

export async function fillAgencyDetails(
  page: Page,
  t: Translate,
  agency: Omit<AgencyInput, 'licenceFileId'>,
): Promise<void> {
  await fillField(page, t('agency:legalName'), agency.legalName);
  await fillField(page, t('agency:licenceNumber'), agency.licenceNumber);
  await fillField(page, t('agency:authority'), agency.authority);
}

/** Picks `file`, or the file at that path, from the open FileSourceSheet. */
export async function pickDocument(
  page: Page,
  t: Translate,
  file: TestFile | string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('components:fileSource.pickDocument'));
  await (await fileChooser).setFiles(file);
}

/** Returns the local issuer's sign-in page. */
export async function openGooglePopup(page: Page, t: Translate): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await clickButton(page, t('auth:google.continue'));
  return popup;
}

export async function signInWithGoogle(
  page: Page,
  t: Translate,
  email: string,
): Promise<void> {
  const popup = await openGooglePopup(page, t);
  await fillField(popup, 'Email', email);
  await clickButton(popup, 'Continue');
}

export async function openAgencyReview(
  page: Page,
  searchText: string,
  legalName: string,
): Promise<void> {
  const searchResponse = page.waitForResponse(/\/agencies\?search=/);
  await page.getByRole('searchbox').fill(searchText);
  await searchResponse;
  await page.getByRole('button', { name: legalName }).click();
}
