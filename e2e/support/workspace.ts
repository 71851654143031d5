import type { Locator, Page } from '@playwright/test';
import type {
  Booking,
  BookingStatus,
  BookingStatusInput,
} from '../../src/types/api.generated';
import { clickButton } from './controls';
import { buildPdfFile, buildUploadForm, type TestFile } from './files';
import type { Translate } from './fixtures';
import { pickDocument } from './onboarding';
import type { TestUser } from './users';

export function getStatusTimeline(
  page: Page,
  t: Translate,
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
  t: Translate,
  file: TestFile,
): Promise<void> {
  await clickButton(page, t('bookings:tickets.upload.agent'));
  await pickDocument(page, t, file);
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
