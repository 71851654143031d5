import type {
  BookingSummaryPage,
  PassportInput,
} from '../src/types/api.generated';
import {
  clickButton,
  clickTab,
  createTraveller,
  createVerifiedAgency,
  expect,
  postTripRequest,
  submitOffer,
  test,
  TWO_ADULT_PASSPORTS,
  type TestUser,
} from './support';
import { fillPassports, openPassportForm } from './support/selection';
import { getStatusTimeline } from './support/workspace';

/** No other test posts this route and cabin, so the pool holds only this test's members. */
const POOL_TRIP = {
  origin: 'GLA',
  destination: 'MCT',
  cabin: 'premium_economy',
  adults: 1,
  privacy: 'pool',
} as const;
const [LAYLA_PASSPORT, SAMI_PASSPORT] = TWO_ADULT_PASSPORTS as [
  PassportInput,
  PassportInput,
];

async function createPoolMember(name: string) {
  const traveller = await createTraveller({ name });
  return {
    name,
    traveller,
    tripRequest: await postTripRequest(traveller, POOL_TRIP),
  };
}

async function listBookings(user: TestUser) {
  return (await user.api.get<BookingSummaryPage>('/bookings')).items;
}

test('pool members select different offers, and each agency sees only its own passports', async ({
  openApp,
  t,
}) => {
  test.slow(); // It opens five browser contexts.
  const layla = await createPoolMember('Layla Haddad');
  const sami = await createPoolMember('Sami Haddad');
  const noor = await createPoolMember('Noor Aziz');
  const marsa = await createVerifiedAgency({ legalName: 'Marsa Voyages' });
  const cedar = await createVerifiedAgency({ legalName: 'Cedar Travel' });
  const selections = [
    {
      ...layla,
      passport: LAYLA_PASSPORT,
      agent: marsa,
      otherAgent: cedar,
      offer: await submitOffer(marsa, layla.tripRequest),
    },
    {
      ...sami,
      passport: SAMI_PASSPORT,
      agent: cedar,
      otherAgent: marsa,
      offer: await submitOffer(cedar, sami.tripRequest),
    },
  ];

  for (const { name, traveller, tripRequest, offer, passport } of selections) {
    await test.step(`${name} selects ${offer.agencyName}`, async () => {
      const page = await openApp(traveller);
      await openPassportForm(page, t, tripRequest, offer);
      await fillPassports(page, t, [passport]);
      await clickButton(page, 'Confirm and share');
      await expect(
        getStatusTimeline(page, t, 'awaiting_payment'),
      ).toBeVisible();
    });
  }

  await test.step('the third member leaves', async () => {
    const page = await openApp(noor.traveller);
    await page.goto(`/#safarsouq://requests/${noor.tripRequest.id}`);
    await expect(
      page.getByText('3 members').filter({ visible: true }),
    ).toBeVisible();
    await clickButton(page, 'More');
    await clickButton(page, 'Leave pool');
    await page
      .getByRole('dialog', { name: 'Leave this pool?' })
      .getByRole('button', { name: 'Leave pool' })
      .click();
    await expect(page.getByText('You left this pool')).toBeVisible();
    expect(
      await layla.traveller.api.get(`/pools/${layla.tripRequest.poolId}`),
    ).toMatchObject({ memberCount: 2, seatCount: 2 });
  });

  for (const { name, agent, otherAgent, passport } of selections) {
    await test.step(`only ${agent.agency.legalName} reads the passport of ${name}`, async () => {
      const page = await openApp(agent);
      await clickTab(page, 'Bookings');
      await page.getByRole('button', { name }).click();
      await clickTab(page, 'Travellers');
      await clickButton(page, 'Show passport number');
      await expect(page.getByText(passport.number)).toBeVisible();

      const bookings = await listBookings(agent);
      expect(bookings).toMatchObject([{ travellerName: name }]);
      await expect(
        otherAgent.api.get(`/bookings/${bookings[0]?.id}/passport`),
      ).rejects.toMatchObject({ status: 403 });
    });
  }
});
