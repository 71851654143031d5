import type { UnreadCounts } from '../src/types/api.generated';
import {
  advanceClock,
  clickTab,
  createTraveller,
  createVerifiedAgency,
  expect,
  HOUR_SECONDS,
  listEmails,
  postTripRequest,
  submitOffer,
  test,
} from './support';
import { signInWithPassword } from './support/onboarding';

test("a new offer's banner opens its request", async ({ openApp }) => {
  const traveller = await createTraveller();
  const tripRequest = await postTripRequest(traveller);
  const page = await openApp(traveller);
  await clickTab(page, 'Account');

  await submitOffer(await createVerifiedAgency(), tripRequest);
  await page.getByRole('button', { name: 'New offer for Dubai' }).click();

  await expect(page.getByRole('heading', { name: 'Dubai' })).toBeVisible();
});

test('opening an entry of the list clears the unread count', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  await submitOffer(
    await createVerifiedAgency(),
    await postTripRequest(traveller),
  );
  const page = await openApp(traveller);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'New offer for Dubai' }).click();
  await page.getByRole('heading', { name: 'Dubai' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('an offer sends no notification while its setting is off', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const page = await openApp(traveller);
  await clickTab(page, 'Account');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await Promise.all([
    page.waitForResponse('/api/me/settings'),
    page.getByRole('switch', { name: 'Offers' }).click(),
  ]);

  await submitOffer(
    await createVerifiedAgency(),
    await postTripRequest(traveller),
  );

  const counts = await traveller.api.get<UnreadCounts>(
    '/notifications/unread-counts',
  );
  expect(counts.total).toBe(0);
});

test("an email's link opens its request after sign-in @clock", async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  await submitOffer(
    await createVerifiedAgency(),
    await postTripRequest(traveller),
  );
  await advanceClock(HOUR_SECONDS);
  const page = await openApp();

  await page.goto(`/#${await followEmailLink(traveller.email)}`);
  await signInWithPassword(page, t, traveller);

  await expect(page.getByText('1 live offer')).toBeVisible();
});

/** Returns the `safarsouq://` URL to which the latest email's link redirects. */
async function followEmailLink(address: string) {
  const email = (await listEmails(address)).at(-1)!;
  const [url] = email.text.match(/http\S+\/open\/\S+/)!;
  const response = await fetch(url, { redirect: 'manual' });
  return response.headers.get('Location');
}
