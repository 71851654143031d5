import {
  addDays,
  capture,
  createTraveller,
  createVerifiedAgency,
  expect,
  postTripRequest,
  submitOffer,
  test,
} from '../support';
import { TripForm } from '../support/tripForm';

test('pools: lists and join', async ({ openApp, language, t }) => {
  // Pools are shared, so each language has its own origin.
  const origin = language === 'en' ? 'BFS' : 'BAH';
  const pooledTrip = { origin, privacy: 'pool' } as const;
  const [traveller, founder, agent] = await Promise.all([
    createTraveller(),
    createTraveller(),
    createVerifiedAgency(),
  ]);
  const soleRequest = await postTripRequest(founder, {
    ...pooledTrip,
    destination: 'MLE',
    tripType: 'flights_hotel',
    hotelStars: 5,
    rooms: 1,
  });
  await postTripRequest(founder, { ...pooledTrip, destination: 'GVA' });

  const page = await openApp(traveller);
  const form = new TripForm(page, language);
  await page.getByRole('tab', { name: t('pools:title') }).click();
  await page.getByRole('tab', { name: t('pools:tabs.own') }).click();
  await expect(page.getByText(t('pools:empty.own.title'))).toBeVisible();
  await capture(page, 'pools-own-empty');

  await submitOffer(
    agent,
    await postTripRequest(traveller, { ...pooledTrip, destination: 'GVA' }),
  );
  await postTripRequest(traveller, { ...pooledTrip, destination: 'ULH' });
  await expect(
    page.getByText(t('requests:summary.needsMember')).last(),
  ).toBeVisible();
  await capture(page, 'pools-own');

  await page.getByRole('tab', { name: t('pools:tabs.open') }).click();
  await form.chooseAirport('origin', origin);
  await capture(page, 'pools-open');
  await form.pressButton(t('pools:filters.month'));
  await capture(page, 'pools-month-filter');
  await page.getByRole('radio').nth(7).click();
  await expect(page.getByText(t('pools:empty.filtered.title'))).toBeVisible();
  await capture(page, 'pools-filtered-empty');

  await form.getField(t('pools:filters.month')).click();
  await page.getByRole('radio', { name: t('components:anyOption') }).click();
  await form.getField(t('pools:join')).click();
  await expect(page.getByText(t('pools:joinPool.poolOption'))).toBeVisible();
  await capture(page, 'join-pool');
  await form.pressButton(t('pools:joinPool.submit'));
  await capture(page, 'join-pool-invalid');

  await form.chooseDates('depart', [
    soleRequest.departDate,
    addDays(soleRequest.departDate, 7),
  ]);
  await founder.api.post(`/requests/${soleRequest.id}/cancel`);
  await form.pressButton(t('pools:joinPool.submit'));
  await expect(page.getByText(t('pools:joinPool.closedTitle'))).toBeVisible();
  await capture(page, 'join-pool-closed');
});
