import { expect, type Locator, type Page } from '@playwright/test';
import { createDateFormatters } from '../../src/libs/format/dateFormatters';
import { createI18n } from '../../src/libs/i18n/createI18n';
import type { Locale } from '../../src/libs/i18n/locale';
import { clickButton, chooseSearchResult } from './controls';
import type { Translate } from './fixtures';

/** Drives the fields that New request and Join pool share. */
export class TripForm {
  private readonly t: Translate;

  constructor(
    private readonly page: Page,
    private readonly language: Locale = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** A field's accessible name starts with its label and continues with its value. */
  getField(label: string): Locator {
    return this.page.getByRole('button', {
      name: new RegExp(`^${label}($|:| ·|،)`),
    });
  }

  async chooseAirport(
    field: 'origin' | 'destination',
    airportCode: string,
  ): Promise<void> {
    await this.getField(this.t(`newRequest:route.${field}`)).click();
    const sheet = this.page.getByRole('dialog');
    await expect(sheet.getByRole('searchbox')).toBeFocused();
    await chooseSearchResult(this.page, airportCode);
    await expect(sheet).toBeHidden();
  }

  /** Opens the calendar from `field` and taps each of `dates`. */
  async tapDates(field: 'depart' | 'return', dates: string[]): Promise<void> {
    const { formatLongDate } = createDateFormatters(this.t, this.language);
    await this.getField(this.t(`newRequest:dates.${field}`)).click();
    for (const date of dates) {
      await this.pressButton(formatLongDate(date));
    }
  }

  async chooseDates(
    field: 'depart' | 'return',
    dates: string[],
  ): Promise<void> {
    await this.tapDates(field, dates);
    await this.pressButton(this.t('common:done'));
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async goToNextStep(): Promise<void> {
    await this.pressButton(this.t('common:next'));
  }

  async pressButton(name: string): Promise<void> {
    await clickButton(this.page, name);
  }
}
