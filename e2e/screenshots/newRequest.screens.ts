import {
  addDays,
  capture,
  createTraveller,
  expect,
  failApi,
  getServerDate,
  goOffline,
  postTripRequest,
  test,
} from '../support';
import { TripForm } from '../support/tripForm';

test('new request: where and when', async ({ openApp, language, t }) => {
  const today = await getServerDate();
  const page = await openApp(await createTraveller());
  const form = new TripForm(page, language);
  await form.pressButton(t('requests:newRequest'));
  await capture(page, 'new-request-1-empty');

  await form.goToNextStep();
  await capture(page, 'new-request-1-invalid');

  await form.chooseAirport('origin', 'LHR');
  await form.getField(t('newRequest:route.destination')).click();
  await capture(page, 'airport-picker-recent');
  await page.getByRole('searchbox').fill('zzzz');
  await capture(page, 'airport-picker-empty');
  await page.getByRole('searchbox').fill('dub');
  await capture(page, 'airport-picker-results');
  await page.getByRole('button', { name: /DXB$/ }).click();

  await form.tapDates('depart', [addDays(today, 10), addDays(today, 17)]);
  await capture(page, 'calendar');
  await form.pressButton(t('common:done'));
  await capture(page, 'new-request-1-filled');

  await page.reload();
  await form.pressButton(t('requests:newRequest'));
  await form.pressButton(t('newRequest:draft.startOver'));
  await capture(page, 'new-request-start-over');
});

test('new request: travellers, options and review', async ({
  openApp,
  language,
  t,
}) => {
  const departDate = addDays(await getServerDate(), 20);
  await postTripRequest(await createTraveller(), {
    departDate,
    privacy: 'pool',
    tripType: 'flights_hotel',
    hotelStars: 4,
    rooms: 1,
  });
  const page = await openApp(await createTraveller());
  const form = new TripForm(page, language);
  await form.pressButton(t('requests:newRequest'));
  await form.chooseAirport('origin', 'LHR');
  await form.chooseAirport('destination', 'DXB');
  await form.chooseDates('depart', [departDate, addDays(departDate, 7)]);
  await form.goToNextStep();
  await form.pressButton(
    t('components:increase', {
      label: t('newRequest:travellers.adults.label'),
    }),
  );
  await capture(page, 'new-request-2');

  await form.goToNextStep();
  await capture(page, 'new-request-3');
  await page
    .getByRole('radio', { name: t('newRequest:privacy.pool.label') })
    .click();
  await page
    .getByRole('radio', { name: t('trip:tripType.flights_hotel') })
    .click();
  await capture(page, 'new-request-3-hotel');

  await form.goToNextStep();
  await expect(
    page.getByText(t('newRequest:review.matchingPoolTitle')),
  ).toBeVisible();
  await capture(page, 'new-request-4-pool');
  await form.pressButton(t('newRequest:review.postPrivately'));
  await capture(page, 'new-request-4-private');

  await failApi(page, '/requests');
  await form.pressButton(t('newRequest:post'));
  await expect(page.getByRole('alert')).toBeVisible();
  await goOffline(page);
  await capture(page, 'new-request-4-failed-offline');
});
