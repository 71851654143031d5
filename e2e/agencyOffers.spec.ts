import {
  advanceClock,
  clickTab,
  createTraveller,
  createVerifiedAgency,
  expect,
  HOUR_SECONDS,
  pickDateOrTime,
  postTripRequest,
  stallApi,
  submitOffer,
  test,
} from './support';
import { fillOffer, openOfferEditor } from './support/offerEditor';

test("acceptance 4: a submitted offer appears on the traveller's open screen", async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  const tripRequest = await postTripRequest(traveller, { origin: 'STN' });
  const travellerPage = await openApp(traveller);
  await travellerPage.getByRole('button', { name: /Dubai/ }).click();
  await expect(
    travellerPage.getByText('Your trip is on the market'),
  ).toBeVisible();
  const agentPage = await openApp(
    await createVerifiedAgency({ legalName: 'Sahil Holidays' }),
  );
  await openOfferEditor(agentPage, t, 'STN');
  await fillOffer(agentPage, t, tripRequest, '1,236.00');

  await agentPage.getByRole('button', { name: 'Submit offer' }).click();

  await expect(
    travellerPage.getByRole('button', { name: /Sahil Holidays/ }),
  ).toContainText('£1,236');
  await expect(agentPage.getByText('You offered £1,236')).toBeVisible();
});

test("acceptance 5: a revised price appears on the traveller's open screen as updated", async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency({ legalName: 'Sahil Holidays' });
  await submitOffer(agent, await postTripRequest(traveller, { origin: 'BHX' }));
  const travellerPage = await openApp(traveller);
  await travellerPage.getByRole('button', { name: /Dubai/ }).click();
  const offerCard = travellerPage.getByRole('button', {
    name: /Sahil Holidays/,
  });
  await expect(offerCard).toContainText('£1,236');
  const agentPage = await openApp(agent);
  await openOfferEditor(agentPage, t, 'BHX');

  await agentPage.getByLabel('Total for 2, taxes included').fill('1084');
  await agentPage.getByRole('button', { name: 'Revise offer' }).click();

  await expect(offerCard).toContainText('£1,084');
  await expect(offerCard).toContainText('Updated');
});

test('acceptance 9: submitting after the window is rejected with "window closed" @clock', async ({
  openApp,
  t,
}) => {
  const tripRequest = await postTripRequest(await createTraveller(), {
    origin: 'NCL',
  });
  const page = await openApp(await createVerifiedAgency());
  await openOfferEditor(page, t, 'NCL');
  await fillOffer(page, t, tripRequest, '1236');
  // Otherwise the editor may learn of the closure first, and remove its Submit button.
  const resumeMarket = await stallApi(page, '/market/*');
  await advanceClock(48 * HOUR_SECONDS);

  await page.getByRole('button', { name: 'Submit offer' }).click();

  await expect(page.getByRole('alert')).toContainText('Window closed');
  await resumeMarket();
  await expect(
    page.getByRole('heading', { name: 'Window closed' }),
  ).toBeVisible();
});

test('a flight entered by hand shows the duration that the server derives', async ({
  openApp,
  t,
}) => {
  await postTripRequest(await createTraveller(), {
    origin: 'SOU',
    returnDate: null,
  });
  const page = await openApp(await createVerifiedAgency());
  await openOfferEditor(page, t, 'SOU');
  await page.getByRole('button', { name: 'Add outbound flight' }).click();

  await page.getByRole('button', { name: 'Airline' }).click();
  await page.getByRole('button', { name: 'Emirates, EK' }).click();
  await page.getByLabel('Flight number').fill('2');
  await pickDateOrTime(page, 'Departure time', '13:40');
  await pickDateOrTime(page, 'Arrival time', '00:40');
  await page.getByRole('button', { name: 'Save flight' }).click();

  await expect(
    page.getByRole('button', { name: 'Edit flight EK 2' }),
  ).toContainText(/[78]h\s00m/);
});

test('a request posted while Market is open is announced, then listed', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const page = await openApp(await createVerifiedAgency());
  await clickTab(page, 'Pools');
  await expect(
    page.getByRole('button', { name: /members/ }).first(),
  ).toBeVisible();

  await postTripRequest(traveller, { origin: 'ABZ' });
  await page.getByRole('button', { name: /new request/ }).click();

  await expect(page.getByText('Aberdeen to Dubai').first()).toBeVisible();
});
