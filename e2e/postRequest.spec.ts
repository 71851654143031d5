import type { Page } from '@playwright/test';
import type { TripRequestPage } from '../src/types/api.generated';
import {
  addDays,
  clickTab,
  createTraveller,
  expect,
  getServerDate,
  goOffline,
  postTripRequest,
  test,
} from './support';
import { TripForm } from './support/tripForm';

const FULL_COUNTDOWN = /47:5\d:\d\d/;

async function fillFirstStep(page: Page): Promise<TripForm> {
  const today = await getServerDate();
  const form = new TripForm(page);
  await form.pressButton('New request');
  await form.chooseAirport('origin', 'LHR');
  await form.chooseAirport('destination', 'DXB');
  await form.chooseDates('depart', [addDays(today, 10), addDays(today, 17)]);
  return form;
}

async function goToReview(page: Page, form: TripForm): Promise<void> {
  await form.goToNextStep();
  await form.pressButton('Adults: add one');
  await form.goToNextStep();
  await expect(page.getByText('What you need')).toBeVisible();
  await form.goToNextStep();
}

test('acceptance 1: a new traveller posts LHR to DXB and sees a 48 h countdown', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const page = await openApp(traveller);
  await expect(page.getByText('Post your first trip')).toBeVisible();

  const form = await fillFirstStep(page);
  await goToReview(page, form);
  await form.pressButton('Post request');

  await expect(page.getByText(FULL_COUNTDOWN)).toBeVisible();
  const { items } = await traveller.api.get<TripRequestPage>('/requests');
  expect(items).toMatchObject([
    { origin: 'LHR', destination: 'DXB', adults: 2, status: 'open' },
  ]);
});

test('acceptance 2: a return before the departure blocks the form', async ({
  openApp,
}) => {
  const page = await openApp(await createTraveller());
  const form = await fillFirstStep(page);

  await form.chooseDates('return', [addDays(await getServerDate(), 9)]);
  await form.goToNextStep();

  await expect(page.getByRole('alert')).toContainText(
    'The return date can’t be before the departure date.',
  );
  await expect(page.getByText('Step 1. Where and when')).toBeVisible();
});

test('acceptance 10: switching to Arabic mirrors and translates the form, and keeps its draft', async ({
  openApp,
}) => {
  const page = await openApp(await createTraveller());
  const form = await fillFirstStep(page);
  await form.pressButton('Close');

  await clickTab(page, 'Account');
  await page.getByRole('button', { name: 'Language' }).click();
  const restart = page.waitForEvent('load');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await restart;
  await form.pressButton('طلب جديد');

  await expect(page.getByRole('button', { name: /^إلى: دبي/ })).toBeVisible();
  const closeButton = await page.getByLabel('إغلاق').boundingBox();
  expect(closeButton?.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});

test('acceptance 11: going offline shows the banner and disables Post', async ({
  openApp,
}) => {
  const page = await openApp(await createTraveller());
  await goToReview(page, await fillFirstStep(page));

  await goOffline(page);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Post request' }),
  ).toBeDisabled();
});

test('a cold start without the server shows the cached requests', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  await postTripRequest(traveller);
  const page = await openApp(traveller);
  await expect(page.getByText('Waiting for offers')).toBeVisible();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('active'),
  );

  await page.route('/api/**', route => route.abort());
  await page.reload();

  await expect(page.getByText('Waiting for offers')).toBeVisible();
});

test('retrying after a lost response creates one request', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const page = await openApp(traveller);
  const form = await fillFirstStep(page);
  await goToReview(page, form);
  await page.route(
    '/api/requests',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await form.pressButton('Post request');
  await expect(page.getByRole('alert')).toBeVisible();

  await form.pressButton('Post request');

  await expect(page.getByText(FULL_COUNTDOWN)).toBeVisible();
  const { items } = await traveller.api.get<TripRequestPage>('/requests');
  expect(items).toHaveLength(1);
});

test('a returning traveller posts a return trip for two in 12 taps', async ({
  openApp,
}) => {
  const today = await getServerDate();
  const traveller = await createTraveller();
  await postTripRequest(traveller);
  const page = await openApp(traveller);
  const form = new TripForm(page);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await form.pressButton('New request');
  await form.chooseAirport('destination', 'CAI');
  await form.chooseDates('depart', [addDays(today, 10), addDays(today, 17)]);
  await goToReview(page, form);
  await form.pressButton('Post request');

  await expect(page.getByText(FULL_COUNTDOWN)).toBeVisible();
  expect(await taps.jsonValue()).toEqual({ count: 12 });
});

test('the airport picker keeps its title in view with Reduce Motion', async ({
  openApp,
}) => {
  const page = await openApp(await createTraveller());
  const form = new TripForm(page);
  await form.pressButton('New request');

  await form.getField('To').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('button', { name: /AMM$/ })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Where to?' })).toBeInViewport(
    { ratio: 1 },
  );
});

test('the calendar opens with animations enabled', async ({ openApp }) => {
  const page = await openApp(await createTraveller());
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();

  const form = await fillFirstStep(page);
  await form.tapDates('depart', []);

  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({
    ratio: 1,
  });
});
