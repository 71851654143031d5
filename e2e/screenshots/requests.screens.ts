import {
  advanceClock,
  capture,
  createBooking,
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

test('requests: empty, loading and error', async ({ openApp, t }) => {
  const page = await openApp(await createTraveller());
  await expect(page.getByText(t('requests:empty.first.title'))).toBeVisible();
  await capture(page, 'requests-empty');

  const restoreApi = await failApi(page, '/requests*');
  const resumeApi = await stallApi(page, '/requests*');
  await page.getByRole('tab', { name: t('requests:scopes.past') }).click();
  await capture(page, 'requests-loading');

  await resumeApi();
  await expect(page.getByText(t('components:errorTitle'))).toBeVisible();
  await capture(page, 'requests-error');

  await restoreApi();
  await page.getByRole('button', { name: t('common:retry') }).click();
  await expect(page.getByText(t('requests:empty.past.title'))).toBeVisible();
  await capture(page, 'requests-past-empty');
});

test(
  'requests: active, past and offline',
  { tag: '@clock' },
  async ({ openApp, t }) => {
    const [traveller, agent] = await Promise.all([
      createTraveller(),
      createVerifiedAgency(),
    ]);
    await createBooking(traveller, agent);
    await postTripRequest(traveller, { destination: 'ULH' });
    const cancelled = await postTripRequest(traveller, { destination: 'GVA' });
    await traveller.api.post(`/requests/${cancelled.id}/cancel`);
    await submitOffer(
      agent,
      await postTripRequest(traveller, {
        destination: 'IST',
        tripType: 'flights_hotel',
        hotelStars: 4,
        rooms: 1,
      }),
    );
    await advanceClock(49 * HOUR_SECONDS);
    const largeParty = await postTripRequest(traveller, {
      origin: 'KUL',
      destination: 'MLE',
      returnDate: null,
      children: 3,
      infants: 1,
      currency: 'IDR',
    });
    await submitOffer(agent, largeParty, { totalPrice: '128450000' });
    await submitOffer(agent, await postTripRequest(traveller));

    const page = await openApp(traveller);
    await expect(
      page.getByText(t('requests:status.readyToChoose')),
    ).toBeVisible();
    await capture(page, 'requests-active');

    await page.getByRole('tab', { name: t('requests:scopes.past') }).click();
    await expect(page.getByText(t('requests:summary.cancelled'))).toBeVisible();
    await capture(page, 'requests-past');

    await goOffline(page);
    await capture(page, 'requests-offline');
  },
);
