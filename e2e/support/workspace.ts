import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';
import type {
  Booking,
  BookingStatus,
  BookingStatusInput,
} from '../../src/types/api.generated';
import { buildPdfFile, buildUploadForm, type TestFile } from './files';
import type { TestUser } from './users';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export function getStatusTimeline(
  page: Page,
  t: i18n['t'],
  status: BookingStatus,
): Locator {
  const name = t('bookings:statusLabel', {
    status: t(`bookings:status.${status}`),
  });
  return page.getByRole('img', { name });
}

export async function openBooking(page: Page, { id }: Booking): Promise<void> {
  await page.goto(`/#safarsouq://bookings/${id}`);
}

/** Uploads `file` from the agent's Tickets section. */
export async function attachTicket(
  page: Page,
  t: i18n['t'],
  file: TestFile,
): Promise<void> {
  await clickButton(page, t('bookings:tickets.upload.agent'));
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('components:fileSource.pickDocument'));
  await (await fileChooser).setFiles(file);
}

export async function updateBookingStatus(
  user: TestUser,
  { id }: Booking,
  input: BookingStatusInput,
): Promise<void> {
  await user.api.patch(`/bookings/${id}/status`, input);
}

export async function updatePaymentInstructions(
  agent: TestUser,
  { id }: Booking,
  paymentInstructions: string,
): Promise<void> {
  await agent.api.put(`/bookings/${id}/payment-instructions`, {
    paymentInstructions,
  });
}

export async function sendMessage(
  user: TestUser,
  { id }: Booking,
  text: string,
): Promise<void> {
  await user.api.post(`/bookings/${id}/messages`, { text });
}

export async function uploadAttachment(
  user: TestUser,
  { id }: Booking,
  fileName: string,
): Promise<void> {
  await user.api.post(
    `/bookings/${id}/attachments`,
    buildUploadForm(buildPdfFile(fileName)),
  );
}
