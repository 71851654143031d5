import {
  addDays,
  advanceClock,
  capture,
  createTraveller,
  createVerifiedAgency,
  expect,
  failApi,
  goOffline,
  HOUR_SECONDS,
  postTripRequest,
  stallApi,
  submitOffer,
  test,
} from '../support';
import {
  buildItineraryText,
  fillOffer,
  openOfferEditor,
  pasteItinerary,
} from '../support/offerEditor';

test('Offer editor', async ({ openApp, t }) => {
  const tripRequest = await postTripRequest(await createTraveller(), {
    origin: 'STN',
  });
  const page = await openApp(await createVerifiedAgency());
  const resumeApi = await stallApi(page, '/market/*');
  await openOfferEditor(page, t, 'STN');
  await capture(page, 'offer-editor-loading');

  await resumeApi();
  await page.getByRole('button', { name: t('offerEditor:submit') }).click();
  await capture(page, 'offer-editor-invalid');

  await pasteItinerary(
    page,
    t,
    `${buildItineraryText(tripRequest)}\n3 EK 8 Y 31FEB LHRDXB HK2 0905`,
  );
  await capture(page, 'offer-editor-paste');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('close') })
    .click();
  await fillOffer(page, t, tripRequest, '1,236.00');
  await page.getByRole('checkbox').first().click();
  await page
    .getByText(t('offerEditor:validity.validUntil'))
    .scrollIntoViewIfNeeded();
  await capture(page, 'offer-editor-terms');

  await page
    .getByRole('heading', { name: t('offerEditor:flights.title') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'offer-editor');

  const goOnline = await goOffline(page);
  await capture(page, 'offer-editor-offline');

  await goOnline();
  await failApi(page, '/offers');
  await page.getByRole('button', { name: t('offerEditor:submit') }).click();
  await expect(page.getByText(t('errors:api.internal'))).toBeVisible();
  await capture(page, 'offer-editor-error');

  await page
    .getByRole('button', { name: t('offerEditor:preview.action') })
    .click();
  await capture(page, 'offer-editor-preview');
});

test('Offer editor with a hotel and manual entry', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  await submitOffer(agent, await postTripRequest(traveller));
  await postTripRequest(traveller, {
    origin: 'BRS',
    tripType: 'flights_hotel',
    hotelStars: 4,
    rooms: 1,
    note: 'Around £2,400 in total. Near the beach, please.',
  });
  const page = await openApp(agent);
  await openOfferEditor(page, t, 'BRS');
  await expect(page.getByText(/Near the beach/)).toBeVisible();
  await capture(page, 'offer-editor-empty');

  await page
    .getByRole('button', { name: t('offerEditor:price.currency') })
    .click();
  await page.getByRole('button', { name: /AED$/ }).click();
  await page
    .getByRole('button', { name: t('offerEditor:reuse.action') })
    .click();
  await capture(page, 'offer-editor-other-currency');

  await page
    .getByRole('button', { name: t('offerEditor:flights.add.outbound') })
    .click();
  await capture(page, 'offer-editor-segment');

  await page
    .getByRole('button', { name: t('offerEditor:segment.save') })
    .click();
  await capture(page, 'offer-editor-segment-invalid');

  await page
    .getByRole('button', { name: t('offerEditor:segment.airline') })
    .click();
  await capture(page, 'offer-editor-airlines');
});

test('Offer editor revising connecting flights', async ({ openApp, t }) => {
  const agent = await createVerifiedAgency();
  const tripRequest = await postTripRequest(await createTraveller(), {
    origin: 'BHX',
    returnDate: null,
  });
  const date = addDays(tripRequest.departDate, 1);
  const flight = { leg: 'outbound', airline: 'GF' } as const;
  await submitOffer(agent, tripRequest, {
    segments: [
      {
        ...flight,
        flightNo: '2',
        from: 'BHX',
        to: 'BAH',
        departAt: `${date}T09:30`,
        arriveAt: `${date}T19:50`,
      },
      {
        ...flight,
        flightNo: '512',
        from: 'BAH',
        to: 'DXB',
        departAt: `${date}T20:35`,
        arriveAt: `${date}T22:50`,
      },
    ],
  });
  const page = await openApp(agent);
  await openOfferEditor(page, t, 'BHX');
  await expect(
    page.getByRole('button', { name: t('offerEditor:revise') }),
  ).toBeVisible();
  await capture(page, 'offer-editor-revise');
});

test('Offer editor with a draft, then a cancelled request', async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  const tripRequest = await postTripRequest(traveller, { origin: 'LPL' });
  const page = await openApp(await createVerifiedAgency());
  await openOfferEditor(page, t, 'LPL');
  await fillOffer(page, t, tripRequest, '1236');
  await page.reload();
  await openOfferEditor(page, t, 'LPL');
  await expect(page.getByText(t('offerEditor:draft.restored'))).toBeVisible();
  await capture(page, 'offer-editor-draft');

  await traveller.api.post(`/requests/${tripRequest.id}/cancel`);
  await page.getByRole('button', { name: t('offerEditor:submit') }).click();
  await expect(
    page.getByText(t('offerEditor:unavailable.ended.title')),
  ).toBeVisible();
  await capture(page, 'offer-editor-ended');
});

test('Offer editor for a pool', async ({ openApp, t, language }) => {
  const poolTrip = {
    origin: language === 'en' ? 'CWL' : 'EMA',
    destination: 'JED',
    privacy: 'pool',
  } as const;
  await postTripRequest(await createTraveller(), poolTrip);
  const page = await openApp(await createVerifiedAgency());
  await openOfferEditor(page, t, poolTrip.origin);
  await expect(
    page.getByText(t('offerEditor:unavailable.poolTooSmall.message')),
  ).toBeVisible();
  await capture(page, 'offer-editor-pool-of-one');

  await postTripRequest(await createTraveller(), {
    ...poolTrip,
    children: 2,
    infants: 1,
    note: 'Morning flights if possible.',
  });
  await expect(
    page.getByRole('button', { name: t('offerEditor:submit') }),
  ).toBeVisible();
  await capture(page, 'offer-editor-pool');
});

test('Offer editor after the window @clock', async ({ openApp, t }) => {
  const tripRequest = await postTripRequest(await createTraveller(), {
    origin: 'NCL',
  });
  const page = await openApp(await createVerifiedAgency());
  await openOfferEditor(page, t, 'NCL');
  await fillOffer(page, t, tripRequest, '1236');
  const resumeApi = await stallApi(page, '/market/*');
  await advanceClock(48 * HOUR_SECONDS);
  await page.getByRole('button', { name: t('offerEditor:submit') }).click();
  await resumeApi();
  await expect(
    page.getByText(t('offerEditor:unavailable.windowClosed.message')),
  ).toBeVisible();
  await capture(page, 'offer-editor-window-closed');
});
