import type { Page } from '@playwright/test';
import {
  advanceClock,
  capture,
  createTraveller,
  createVerifiedAgency,
  expect,
  failApi,
  goOffline,
  postTripRequest,
  selectOffer,
  stallApi,
  submitOffer,
  test,
} from '../support';
import { DAY_SECONDS } from '../support/clock';
import { createCompetingOffers } from '../support/competingOffers';

const DUBAI = /Dubai|دبي/;

async function openRequest(page: Page, name = DUBAI) {
  await page.getByRole('button', { name }).first().click();
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
}

test('request without offers', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  await postTripRequest(traveller, { note: 'Up to £1,200 in total.' });
  const page = await openApp(traveller);

  const restoreApi = await failApi(page, '/requests/*/offers');
  const resumeApi = await stallApi(page, '/requests/*/offers');
  await openRequest(page);
  await capture(page, 'request-loading');
  await resumeApi();
  await expect(page.getByText(t('errors:api.internal'))).toBeVisible();
  await capture(page, 'request-error');
  await restoreApi();
  await page.getByRole('button', { name: t('common:retry') }).click();
  await expect(page.getByText(t('requestDetail:waiting.title'))).toBeVisible();
  await capture(page, 'request-waiting');

  const cancelButton = { name: t('requestDetail:cancel.action'), exact: true };
  await page.getByRole('button', { name: t('common:more') }).click();
  await capture(page, 'request-menu');
  await page.getByRole('button', cancelButton).click();
  await capture(page, 'request-cancel-confirmation');
  await page.getByRole('button', cancelButton).click();
  await expect(
    page.getByText(t('requestDetail:outcome.cancelled.message')),
  ).toBeVisible();
  await capture(page, 'request-cancelled');
});

test('live offers', async ({ openApp, t }) => {
  const { traveller, marsa, najm } = await createCompetingOffers();
  const page = await openApp(traveller);
  await openRequest(page);

  await page.getByRole('checkbox', { name: 'Cedar Travel' }).click();
  await page
    .getByRole('checkbox', { name: 'Marsa Voyages' })
    .dispatchEvent('click');
  await capture(page, 'request-offers');
  const goOnline = await goOffline(page);
  await capture(page, 'request-offline');
  await goOnline();

  await page
    .getByRole('button', { name: t('requestDetail:sortAndFilter') })
    .click();
  await page
    .getByRole('switch', { name: t('requestDetail:filter.refundable') })
    .click();
  await capture(page, 'request-filters');
  await page
    .getByRole('button', { name: t('requestDetail:showOffers', { count: 2 }) })
    .click();
  await najm.agent.api.post(`/offers/${najm.offer.id}/withdraw`);
  await expect(page.getByText(t('offers:state.withdrawn'))).toBeVisible();
  await scrollToEnd(page);
  await capture(page, 'request-offer-withdrawn');

  await selectOffer(traveller, marsa.offer);
  await page.getByText(t('requestDetail:outcome.selected.message')).waitFor();
  await page.mouse.wheel(0, -3000);
  await capture(page, 'request-selected');
});

test('long names, large prices and no matching offer', async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  const tripRequest = await postTripRequest(traveller, {
    currency: 'IQD',
    adults: 4,
    children: 3,
    infants: 2,
    cabin: 'premium_economy',
  });
  const agent = await createVerifiedAgency({
    legalName: 'Al Rafidain International Travel and Tourism Company',
  });
  await submitOffer(agent, tripRequest, {
    totalPrice: '24950000.250',
    refundable: false,
  });
  const page = await openApp(traveller);

  await openRequest(page);
  await expect(page.getByText('Al Rafidain')).toBeVisible();
  await capture(page, 'request-long-values');
  await page
    .getByRole('checkbox', { name: t('requestDetail:filter.refundable') })
    .click();
  await capture(page, 'request-no-match');
});

test('offer detail', async ({ openApp, t }) => {
  const { traveller, cedar } = await createCompetingOffers({
    tripType: 'flights_hotel',
    hotelStars: 4,
    rooms: 1,
  });
  const page = await openApp(traveller);
  await openRequest(page);

  await page.getByRole('button', { name: 'Cedar Travel' }).click();
  await capture(page, 'offer-detail');
  await cedar.agent.api.post(`/offers/${cedar.offer.id}/withdraw`);
  await expect(page.getByText(t('offerDetail:ended.withdrawn'))).toBeVisible();
  await capture(page, 'offer-detail-withdrawn');
  await scrollToEnd(page);
  await capture(page, 'offer-detail-terms');
});

test('compare', async ({ openApp, t }) => {
  const { traveller, najm } = await createCompetingOffers();
  const page = await openApp(traveller);
  await openRequest(page);
  for (const name of ['Cedar Travel', 'Marsa Voyages', 'Najm Tours']) {
    await page.getByRole('checkbox', { name }).click();
  }

  await page
    .getByRole('button', {
      name: t('requestDetail:compareOffers', { count: 3 }),
    })
    .click();
  await capture(page, 'compare');
  await najm.agent.api.post(`/offers/${najm.offer.id}/withdraw`);
  await page.getByRole('switch').click();
  await scrollToEnd(page);
  await capture(page, 'compare-withdrawn');
});

test('pool member', async ({ openApp, t, language }) => {
  const trip = {
    privacy: 'pool',
    origin: 'MAN',
    destination: 'MLE',
    cabin: language === 'en' ? 'economy' : 'business',
  } as const;
  const traveller = await createTraveller();
  const tripRequest = await postTripRequest(traveller, trip);
  const page = await openApp(traveller);

  await openRequest(page, /Mal[eé]|ماليه/);
  await expect(
    page.getByText(t('requestDetail:waiting.poolMessage')),
  ).toBeVisible();
  await capture(page, 'pool-detail-waiting');
  await postTripRequest(await createTraveller(), { ...trip, adults: 3 });
  await submitOffer(
    await createVerifiedAgency({ legalName: 'Marsa Voyages' }),
    tripRequest,
  );
  await expect(
    page.getByRole('checkbox', { name: 'Marsa Voyages' }),
  ).toBeVisible();
  await capture(page, 'pool-detail-offers');
});

test('ended windows @clock', async ({ openApp, t }) => {
  const { traveller } = await createCompetingOffers();
  const travellerWithoutOffers = await createTraveller();
  await postTripRequest(travellerWithoutOffers);
  const page = await openApp(traveller);
  const emptyPage = await openApp(travellerWithoutOffers);
  await openRequest(page);
  await openRequest(emptyPage);

  await advanceClock(2 * DAY_SECONDS);
  await expect(
    emptyPage.getByText(t('requestDetail:outcome.noOffers.message')),
  ).toBeVisible();
  await capture(emptyPage, 'request-closed-without-offers');
  await capture(page, 'request-closed');
  await advanceClock(7 * DAY_SECONDS);
  await expect(
    page.getByText(t('requestDetail:outcome.expired.message')),
  ).toBeVisible();
  await capture(page, 'request-expired');
});
