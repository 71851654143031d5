import {
  clickButton,
  clickTab,
  createTraveller,
  createVerifiedAgency,
  expect,
  postTripRequest,
  reviseOffer,
  selectOffer,
  submitOffer,
  test,
} from './support';
import { fillPassports, openPassportForm } from './support/selection';
import { getStatusTimeline, openBooking } from './support/workspace';

async function createTwoOffers() {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency({ legalName: 'Marsa Voyages' });
  const otherAgent = await createVerifiedAgency({ legalName: 'Cedar Travel' });
  const tripRequest = await postTripRequest(traveller);
  const offer = await submitOffer(agent, tripRequest);
  const otherOffer = await submitOffer(otherAgent, tripRequest, {
    totalPrice: '1310',
  });
  return { traveller, agent, otherAgent, tripRequest, offer, otherOffer };
}

test('acceptance 7: selecting an offer marks the others lost and opens a booking with its chat', async ({
  openApp,
  t,
}) => {
  const { traveller, agent, tripRequest, offer, otherOffer } =
    await createTwoOffers();
  const page = await openApp(traveller);
  const agentPage = await openApp(agent);
  await clickTab(agentPage, 'Bookings');

  await openPassportForm(page, t, tripRequest, offer);
  await fillPassports(page, t);
  await expect(
    page.getByText('Only Marsa Voyages will see your passports'),
  ).toBeVisible();
  await clickButton(page, 'Confirm and share');

  await expect(getStatusTimeline(page, t, 'awaiting_payment')).toBeVisible();
  expect(
    await traveller.api.get(`/requests/${tripRequest.id}/offers`),
  ).toMatchObject({
    items: [
      { id: offer.id, status: 'selected' },
      { id: otherOffer.id, status: 'lost' },
    ],
  });

  await agentPage.getByRole('button', { name: 'Layla Haddad' }).click();
  await clickButton(agentPage, 'Message traveller');
  await clickButton(page, 'Message agency');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Can we sit together?');
  await clickButton(page, 'Send');
  await expect(agentPage.getByText('Can we sit together?')).toBeVisible();
});

test('acceptance 8: an agency that was not selected cannot read the passports', async ({
  openApp,
}) => {
  const { traveller, otherAgent, offer } = await createTwoOffers();
  const booking = await selectOffer(traveller, offer);
  const page = await openApp(otherAgent);

  await openBooking(page, booking);
  await clickTab(page, 'Travellers');

  await expect(
    page.getByText('Your account doesn’t have access to this.'),
  ).toBeVisible();
  await expect(
    otherAgent.api.get(`/bookings/${booking.id}/passport`),
  ).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});

test('an offer revised during selection is booked at the price that the traveller accepts', async ({
  openApp,
  t,
}) => {
  const { traveller, agent, tripRequest, offer } = await createTwoOffers();
  const page = await openApp(traveller);
  await openPassportForm(page, t, tripRequest, offer);
  await fillPassports(page, t);

  await reviseOffer(agent, tripRequest, offer, { totalPrice: '1290' });
  await expect(
    page.getByText('The total is now £1,290, not £1,236.'),
  ).toBeVisible();
  await clickButton(page, 'Accept the new terms');
  await clickButton(page, 'Confirm and share');

  await expect(getStatusTimeline(page, t, 'awaiting_payment')).toBeVisible();
  expect(await traveller.api.get('/bookings')).toMatchObject({
    items: [{ totalPrice: { amount: '1290.00' } }],
  });
});
