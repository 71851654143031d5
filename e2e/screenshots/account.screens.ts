import type { Page } from '@playwright/test';
import {
  capture,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  failApi,
  goOffline,
  postTripRequest,
  reviewer,
  stallApi,
  test as base,
  type Credentials,
} from '../support';

const test = base.extend<{
  openAccount: (user?: Credentials) => Promise<Page>;
}>({
  openAccount: ({ openApp, t }, provide) =>
    provide(async user => {
      const page = await openApp(user ?? (await createTraveller()));
      await page.getByRole('tab', { name: t('navigation:Account') }).click();
      return page;
    }),
});

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('account', async ({ openAccount, t }) => {
  const page = await openAccount();
  await capture(page, 'account');
  await pressButton(page, t('account:appearance.title'));
  await capture(page, 'account-appearance');
  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, t('account:language.title'));
  await capture(page, 'account-language');
  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, t('account:signOut.action'));
  await capture(page, 'account-sign-out');
});

test('account of an agent and a reviewer', async ({ openAccount }) => {
  const agent = await createVerifiedAgency({
    legalName: 'Al Manara International Travel and Tourism LLC',
  });
  await capture(await openAccount(agent), 'account-agent');
  await capture(await openAccount(reviewer), 'account-reviewer');
});

test('edit profile', async ({ openAccount, t }) => {
  const page = await openAccount();
  await pressButton(page, t('account:profile.title'));
  await capture(page, 'edit-profile');
  await page.getByLabel(t('auth:profile.phone')).fill('+971 50');
  await pressButton(page, t('common:save'));
  await page.getByText(t('errors:field.invalid_phone')).waitFor();
  await capture(page, 'edit-profile-invalid');
  await pressButton(page, t('common:back'));
  await capture(page, 'edit-profile-discard');
});

test('change password', async ({ openAccount, t }) => {
  const page = await openAccount();
  await pressButton(page, t('account:password.change.title'));
  await capture(page, 'change-password');
  await pressButton(page, t('common:save'));
  await capture(page, 'change-password-invalid');
});

test('notification settings', async ({ openAccount, t }) => {
  const page = await openAccount();
  await pressButton(page, t('account:notifications.title'));
  await page.getByRole('switch').last().click();
  await capture(page, 'notification-settings');
  await failApi(page, '/me/settings');
  await page.getByRole('switch').first().click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'notification-settings-error');
});

test('stored data and licences', async ({ openAccount, t }) => {
  const page = await openAccount();
  await pressButton(page, t('account:storedData.title'));
  await capture(page, 'stored-data');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('account:licences.title'));
  await capture(page, 'licences');
  await pressButton(page, 'airportsdata');
  await capture(page, 'licences-notice');
});

test('delete account', async ({ openAccount, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const { id } = await createBooking(traveller, agent);
  await agent.api.patch(`/bookings/${id}/status`, { status: 'paid' });
  await createBooking(traveller, agent);
  await postTripRequest(traveller);
  const page = await openAccount(traveller);

  const restoreApi = await failApi(page, '/me/deletion-summary');
  const resumeApi = await stallApi(page, '/me/deletion-summary');
  await pressButton(page, t('account:deletion.title'));
  await capture(page, 'delete-account-loading');
  await resumeApi();
  await page.getByRole('button', { name: t('common:retry') }).waitFor();
  await capture(page, 'delete-account-error');
  await restoreApi();
  await pressButton(page, t('common:retry'));
  await page.getByText(t('account:deletion.heading')).waitFor();
  await capture(page, 'delete-account');
  await pressButton(page, t('account:deletion.action'));
  await capture(page, 'delete-account-confirm');
  await goOffline(page);
  await capture(page, 'delete-account-offline');
});
