import type { Page } from '@playwright/test';
import { expect, reviseOffer, test } from './support';
import { createCompetingOffers } from './support/competingOffers';

async function compareAllOffers(page: Page) {
  await page.getByRole('button', { name: 'Dubai' }).click();
  for (const name of ['Cedar Travel', 'Marsa Voyages', 'Najm Tours']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Compare 3 offers' }).click();
}

test('acceptance 6: three ticked offers are compared in every row, with exclusions', async ({
  openApp,
}) => {
  const { traveller } = await createCompetingOffers({
    tripType: 'flights_hotel',
    hotelStars: 4,
    rooms: 1,
  });
  const page = await openApp(traveller);

  await compareAllOffers(page);

  await expect(page.getByRole('heading')).toContainText([
    'Total price',
    'Outbound',
    'Return',
    'Baggage',
    'Hotel',
    'Included',
    'Not included',
    'Changes',
    'Cancellation',
    'Offer valid until',
  ]);
  await expect(page.getByLabel('Cedar Travel, Seat choice')).toBeVisible();
  await expect(page.getByLabel('Marsa Voyages, Visa')).toBeVisible();
  await expect(
    page.getByLabel('Najm Tours, Airport transfers, Travel insurance'),
  ).toBeVisible();
});

test('Compare shows a revision while it is open', async ({ openApp }) => {
  const { traveller, tripRequest, marsa } = await createCompetingOffers();
  const page = await openApp(traveller);
  await compareAllOffers(page);

  await reviseOffer(marsa.agent, tripRequest, marsa.offer, {
    totalPrice: '999',
  });

  await expect(
    page.getByLabel(/^Marsa Voyages, £999, .*Best value$/),
  ).toBeVisible();
});
