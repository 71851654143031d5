import {
  addDays,
  advanceClock,
  capture,
  clickButton,
  createTraveller,
  createVerifiedAgency,
  DAY_SECONDS,
  expect,
  failApi,
  postTripRequest,
  reviseOffer,
  selectOffer,
  submitOffer,
  test,
  TWO_ADULT_PASSPORTS,
} from '../support';
import { createCompetingOffers } from '../support/competingOffers';
import { fillPassport, openPassportForm } from '../support/selection';

test('Select an offer', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const tripRequest = await postTripRequest(traveller, {
    adults: 1,
    children: 1,
  });
  const offer = await submitOffer(agent, tripRequest);
  const page = await openApp(traveller);

  await openPassportForm(page, t, tripRequest, offer);
  await capture(page, 'select-passport');
  await clickButton(page, t('next'));
  await capture(page, 'select-passport-invalid');

  await fillPassport(page, t, TWO_ADULT_PASSPORTS[0]!);
  await clickButton(page, t('next'));
  await expect(
    page.getByText(t('passports:selection.stepTitle.child')),
  ).toBeVisible();
  await fillPassport(page, t, {
    ...TWO_ADULT_PASSPORTS[1]!,
    birthDate: addDays(tripRequest.departDate, -2500),
    expiry: addDays(tripRequest.departDate, 90),
  });
  await capture(page, 'select-passport-expiry-warning');
  await clickButton(page, t('next'));
  await capture(page, 'select-confirmation');

  await failApi(page, '/offers/*/select');
  await clickButton(page, t('passports:confirmation.confirm'));
  await page
    .getByText(t('passports:confirmation.payment'))
    .scrollIntoViewIfNeeded();
  await capture(page, 'select-error');

  await reviseOffer(agent, tripRequest, offer, {
    totalPrice: '1290',
    checkedBagKg: 23,
  });
  await expect(page.getByText(t('passports:changed.title'))).toBeVisible();
  await capture(page, 'select-offer-changed');

  await agent.api.post(`/offers/${offer.id}/withdraw`);
  await expect(
    page.getByText(t('passports:unavailable.formKept')),
  ).toBeVisible();
  await capture(page, 'select-offer-withdrawn');
});

test('Another offer is selected first', async ({ openApp, t }) => {
  const { traveller, tripRequest, cedar, marsa } =
    await createCompetingOffers();
  const page = await openApp(traveller);
  await openPassportForm(page, t, tripRequest, cedar.offer);

  await selectOffer(traveller, marsa.offer);
  await page.getByText(t('passports:unavailable.selected.message')).waitFor();
  await capture(page, 'select-already-chosen');
});

test(
  'The offer, then the request, expires during selection',
  { tag: '@clock' },
  async ({ openApp, t }) => {
    const { traveller, tripRequest, cedar } = await createCompetingOffers();
    const page = await openApp(traveller);
    await openPassportForm(page, t, tripRequest, cedar.offer);

    await advanceClock(6 * DAY_SECONDS);
    await page
      .getByText(t('passports:unavailable.offerExpired.message'))
      .waitFor();
    await capture(page, 'select-offer-expired');

    await advanceClock(4 * DAY_SECONDS);
    await page.getByText(t('passports:unavailable.expired.title')).waitFor();
    await capture(page, 'select-request-expired');
  },
);
