import { expect, type Page } from '@playwright/test';
import type {
  Offer,
  PassportInput,
  TripRequest,
} from '../../src/types/api.generated';
import { TWO_ADULT_PASSPORTS } from './bookings';
import { clickButton, pickDateOrTime, chooseSearchResult } from './controls';
import type { Translate } from './fixtures';

export async function openPassportForm(
  page: Page,
  t: Translate,
  tripRequest: TripRequest,
  { agencyName }: Offer,
): Promise<void> {
  await page.goto(`/#safarsouq://requests/${tripRequest.id}`);

  await page
    .getByRole('button', { name: new RegExp(`^${agencyName}`) })
    .click();
  await clickButton(page, t('offers:select'));
}

/** Leaves the issuing country to follow the nationality. */
export async function fillPassport(
  page: Page,
  t: Translate,
  passport: PassportInput,
): Promise<void> {
  for (const field of ['givenName', 'familyName', 'number'] as const) {
    await page
      .getByRole('textbox', { name: t(`passports:fields.${field}`) })
      .fill(passport[field]);
  }
  await pickDateOrTime(
    page,
    t('passports:fields.birthDate'),
    passport.birthDate,
  );
  await page
    .getByRole('radio', {
      name: t(`passports:sex.${passport.sex}`),
      exact: true,
    })
    .click();
  await pickDateOrTime(page, t('passports:fields.expiry'), passport.expiry);
  await page
    .getByRole('button', { name: t('passports:fields.nationality') })
    .click();
  await chooseSearchResult(page, passport.nationality);
}

/** Completes one step for each passport, and ends on the confirmation. */
export async function fillPassports(
  page: Page,
  t: Translate,
  passports = TWO_ADULT_PASSPORTS,
): Promise<void> {
  for (const [index, passport] of passports.entries()) {
    const stepPrefix = t('components:stepPrefix', { stepNumber: index + 1 });
    await expect(page.getByRole('heading', { name: stepPrefix })).toBeVisible();
    await fillPassport(page, t, passport);
    await clickButton(page, t('next'));
  }
}
