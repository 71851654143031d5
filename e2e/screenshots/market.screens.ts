import {
  capture,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  expect,
  failApi,
  goOffline,
  postTripRequest,
  reviseOffer,
  selectOffer,
  stallApi,
  submitOffer,
  test,
} from '../support';

test('Market', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  await submitOffer(agent, await postTripRequest(traveller));
  await postTripRequest(traveller, {
    origin: 'RUH',
    destination: 'IST',
    children: 2,
    infants: 1,
    tripType: 'flights_hotel',
    hotelStars: 4,
    rooms: 2,
  });
  const page = await openApp(agent);
  await expect(page.getByText(t('market:makeOffer')).first()).toBeVisible();
  await capture(page, 'market');

  await page.getByRole('tab', { name: t('market:view.pools') }).click();
  await postTripRequest(traveller, { origin: 'KWI', destination: 'GVA' });
  await capture(page, 'market-pools-new-request');

  await page
    .getByRole('button', { name: t('market:filter.cabin'), exact: true })
    .click();
  await page.getByRole('radio', { name: t('trip:cabin.first') }).click();
  await expect(page.getByText(t('market:empty.filtered.title'))).toBeVisible();
  await capture(page, 'market-no-results');

  await page.getByRole('button', { name: t('clearFilters') }).click();
  await goOffline(page);
  await capture(page, 'market-offline');
});

test('Market loading, error and empty', async ({ openApp, t }) => {
  const page = await openApp(await createVerifiedAgency());
  const restoreApi = await failApi(page, '/market?view=pools*');
  const resumeApi = await stallApi(page, '/market?view=pools*');
  await page.getByRole('tab', { name: t('market:view.pools') }).click();
  await capture(page, 'market-loading');

  await resumeApi();
  await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
  await capture(page, 'market-error');

  await restoreApi();
  await page.route('/api/market*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('button', { name: t('retry') }).click();
  await expect(page.getByText(t('market:empty.pools.title'))).toBeVisible();
  await capture(page, 'market-empty');
});

test('My offers', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const page = await openApp(agent);
  await page.getByRole('tab', { name: t('navigation:MyOffers') }).click();
  await expect(page.getByText(t('myOffers:empty.live.title'))).toBeVisible();
  await capture(page, 'my-offers-empty');

  await submitOffer(
    agent,
    await postTripRequest(traveller, { destination: 'BGW', currency: 'IQD' }),
    { totalPrice: '12950000.250' },
  );
  const tripRequest = await postTripRequest(traveller);
  await reviseOffer(agent, tripRequest, await submitOffer(agent, tripRequest), {
    totalPrice: '1084',
  });
  await expect(
    page.getByText(t('myOffers:outcome.revised.label')),
  ).toBeVisible();
  await capture(page, 'my-offers-live');

  await page.getByText(t('myOffers:outcome.revised.label')).click();
  await expect(
    page.getByRole('button', { name: t('myOffers:revise') }),
  ).toBeVisible();
  await capture(page, 'agency-offer-live');

  await page
    .getByRole('button', { name: t('myOffers:withdraw.action') })
    .click();
  await capture(page, 'agency-offer-withdraw');

  await page
    .getByRole('button', { name: t('myOffers:withdraw.confirm'), exact: true })
    .click();
  await expect(
    page.getByRole('button', { name: t('myOffers:offerAgain') }),
  ).toBeVisible();
  await page
    .getByText(t('myOffers:outcome.withdrawn.message'))
    .scrollIntoViewIfNeeded();
  await capture(page, 'agency-offer-withdrawn');
});

test('My offers, selected and lost', async ({ openApp, t }) => {
  const travellers = [
    await createTraveller(),
    await createTraveller(),
  ] as const;
  const agent = await createVerifiedAgency();
  const poolTrip = {
    origin: 'LBA',
    destination: 'MED',
    privacy: 'pool',
  } as const;
  await postTripRequest(travellers[0], poolTrip);
  const poolOffer = await submitOffer(
    agent,
    await postTripRequest(travellers[1], poolTrip),
  );
  await Promise.all(
    travellers.map(traveller => selectOffer(traveller, poolOffer)),
  );
  await createBooking(travellers[0], agent);
  const cancelledRequest = await postTripRequest(travellers[0], {
    destination: 'IST',
  });
  await submitOffer(agent, cancelledRequest);
  await travellers[0].api.post(`/requests/${cancelledRequest.id}/cancel`);
  const page = await openApp(agent);
  await page.getByRole('tab', { name: t('navigation:MyOffers') }).click();

  await page.getByRole('tab', { name: t('myOffers:scope.ended') }).click();
  await expect(page.getByText(t('myOffers:outcome.lost.label'))).toBeVisible();
  await capture(page, 'my-offers-ended');

  await page.getByRole('tab', { name: t('myOffers:scope.selected') }).click();
  await expect(
    page.getByText(t('myOffers:membersSelected', { count: 2 })),
  ).toBeVisible();
  await capture(page, 'my-offers-selected');

  await page.getByText(t('myOffers:membersSelected', { count: 2 })).click();
  await expect(
    page.getByText(t('myOffers:outcome.selected.message')),
  ).toBeVisible();
  await capture(page, 'agency-offer-selected');
});
