import { expect, type Page } from '@playwright/test';
import moment from 'moment';
import type { TripRequest } from '../../src/types/api.generated';
import { clickButton, chooseSearchResult } from './controls';
import type { Translate } from './fixtures';

/** Returns Amadeus segment lines for direct flights that match `tripRequest`. */
export function buildItineraryText({
  origin,
  destination,
  departDate,
  returnDate,
}: TripRequest): string {
  const formatDate = (date?: string) =>
    moment(date).format('DDMMM E').toUpperCase();
  return [
    `1 EK 002 Y ${formatDate(
      departDate,
    )} ${origin}${destination} HK2 1340 0040+1`,
    `2 EK 001 Y ${formatDate(
      returnDate,
    )} ${destination}${origin} HK2 0745 1140`,
  ].join('\n');
}

/** Opens the newest Market card from `origin`. Tests share one Market, so each uses its own origin. */
export async function openOfferEditor(
  page: Page,
  t: Translate,
  origin: string,
): Promise<void> {
  await clickButton(page, t('market:filter.origin'));
  await chooseSearchResult(page, origin);
  await page
    .getByRole('button', { name: new RegExp(`^${origin}`) })
    .first()
    .click();
}

export async function pasteItinerary(
  page: Page,
  t: Translate,
  text: string,
): Promise<void> {
  await page
    .getByRole('button', { name: t('offerEditor:paste.title') })
    .click();
  await page.getByLabel(t('offerEditor:paste.field')).fill(text);
}

/** Fills every required field of a flights-only offer. */
export async function fillOffer(
  page: Page,
  t: Translate,
  tripRequest: TripRequest,
  totalPrice: string,
): Promise<void> {
  await pasteItinerary(page, t, buildItineraryText(tripRequest));
  await page
    .getByRole('button', { name: t('offerEditor:paste.use', { count: 2 }) })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByLabel(
      t('offerEditor:price.total', { travellerCount: tripRequest.adults }),
    )
    .fill(totalPrice);
  await page
    .getByRole('radio', { name: t('trip:weight', { kilograms: 30 }) })
    .click();
  await page
    .getByLabel(t('offerEditor:baggage.cabinBag'))
    .fill(t('trip:weight', { kilograms: 7 }));
  await page
    .getByLabel(t('offerEditor:conditions.changeTerms'))
    .fill('One free change.');
  await page
    .getByLabel(t('offerEditor:conditions.cancellationTerms'))
    .fill('Only taxes are refunded.');
}
