import type { Page } from '@playwright/test';
import {
  clickTab,
  createTraveller,
  expect,
  postTripRequest,
  signIn,
  test,
} from './support';

async function openAccountRow(page: Page, name: string) {
  await clickTab(page, 'Account');
  await page.getByRole('button', { name }).click();
}

test('an edited name shows in Account', async ({ openApp }) => {
  const page = await openApp(await createTraveller());
  await openAccountRow(page, 'Edit profile');

  await page.getByLabel('Full name').fill('Layla Karam');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Layla Karam')).toBeVisible();
});

test('a changed password signs in', async ({ openApp }) => {
  const traveller = await createTraveller();
  const { email } = traveller;
  const page = await openApp(traveller);
  await openAccountRow(page, 'Change password');

  await page.getByLabel('Current password').fill(traveller.password);
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByText('Password saved').waitFor();
  await expect(
    signIn({ email, password: 'a new password' }),
  ).resolves.toMatchObject({ user: { email } });
});

test('a deleted account cannot sign in again', async ({ openApp }) => {
  const traveller = await createTraveller();
  await postTripRequest(traveller);
  const page = await openApp(traveller);
  await openAccountRow(page, 'Delete account');
  await page.getByText('1 open request is cancelled').waitFor();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await page.getByText('Your account has been deleted').waitFor();
  await expect(signIn(traveller)).rejects.toMatchObject({ status: 401 });
});
