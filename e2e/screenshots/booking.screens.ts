import type { Page } from '@playwright/test';
import {
  buildPdfFile,
  capture,
  clickButton,
  clickTab,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  expect,
  failApi,
  goOffline,
  stallApi,
  test,
  updateAgencyStatus,
  type TestUser,
} from '../support';
import {
  attachTicket,
  getStatusTimeline,
  openBooking,
  sendMessage,
  updateBookingStatus,
  updatePaymentInstructions,
  uploadAttachment,
} from '../support/workspace';

const INSTRUCTIONS =
  'Bank transfer to Marsa Voyages Ltd by Friday, or pay by card at our office.';

async function openWorkspaces(openApp: (user: TestUser) => Promise<Page>) {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const booking = await createBooking(traveller, agent);
  const page = await openApp(traveller);
  const agentPage = await openApp(agent);
  for (const partyPage of [page, agentPage]) {
    await openBooking(partyPage, booking);
    await expect(partyPage.getByText(booking.reference)).toBeVisible();
  }

  async function captureBoth(name: string): Promise<void> {
    await Promise.all([
      capture(page, `booking-${name}`),
      capture(agentPage, `booking-${name}-agent`),
    ]);
  }
  async function showSection(name: string): Promise<void> {
    await Promise.all([clickTab(page, name), clickTab(agentPage, name)]);
  }
  return {
    traveller,
    agent,
    booking,
    page,
    agentPage,
    captureBoth,
    showSection,
  };
}

test('Booking overview', async ({ openApp, t }) => {
  const { agent, booking, page, agentPage, captureBoth } = await openWorkspaces(
    openApp,
  );
  await captureBoth('new');

  await clickButton(agentPage, t('bookings:payment.write'));
  await clickButton(page, t('bookings:offer.link'));
  await captureBoth('offer-and-instructions-sheets');
  await clickButton(page, t('close'));
  await agentPage.getByRole('textbox').fill(INSTRUCTIONS);
  await clickButton(agentPage, t('bookings:payment.editor.confirm'));
  await getStatusTimeline(page, t, 'awaiting_payment').scrollIntoViewIfNeeded();
  await expect(page.getByText(INSTRUCTIONS)).toBeVisible();
  await captureBoth('payment-due');

  await updatePaymentInstructions(
    agent,
    booking,
    'حوّل المبلغ إلى الحساب GB00 MRSA 1234 5678 9012 34، أو اتصل بنا على +971 50 123 4567.',
  );
  await clickButton(agentPage, t('bookings:markPaid.action'));
  await captureBoth('instructions-changed');
  await clickButton(agentPage, t('bookings:markPaid.confirm'));
  await expect(getStatusTimeline(page, t, 'paid')).toBeVisible();
  await captureBoth('paid');

  await clickButton(page, t('bookings:cancel.action'));
  await clickButton(agentPage, t('bookings:markTicketed.action'));
  await captureBoth('cancel-and-ticketed-sheets');
  await clickButton(page, t('bookings:cancel.keep'));
  await capture(page, 'booking-history');
  await clickButton(agentPage, t('bookings:markTicketed.confirm'));
  await getStatusTimeline(page, t, 'ticketed').scrollIntoViewIfNeeded();
  await captureBoth('ticketed');
  await clickButton(page, t('more'));
  await capture(page, 'booking-menu');
  await clickButton(page, t('close'));

  await updateBookingStatus(agent, booking, {
    status: 'cancelled',
    reason: t('bookings:cancel.reasons.travellerAsked'),
  });
  await expect(getStatusTimeline(page, t, 'cancelled')).toBeVisible();
  await captureBoth('cancelled');
});

test('Booking chat', async ({ openApp, t }) => {
  const { traveller, agent, booking, page, agentPage, captureBoth } =
    await openWorkspaces(openApp);
  await clickTab(agentPage, t('bookings:sections.chat'));
  await expect(agentPage.getByText(t('chat:empty.title'))).toBeVisible();
  await capture(agentPage, 'booking-chat-empty');

  await sendMessage(
    traveller,
    booking,
    'Hello! Could we have two seats together, by the window?',
  );
  await sendMessage(
    agent,
    booking,
    'Of course. I have held 34A and 34B on EK 2.',
  );
  await sendMessage(
    agent,
    booking,
    'لأي استفسار اتصلي بنا على +971 50 123 4567 حتى السادسة مساءً.',
  );
  await sendMessage(traveller, booking, 'شكرًا جزيلًا!');
  await clickTab(page, t('bookings:sections.chat'));
  await page.getByRole('textbox').fill('I will pay this evening.');
  await captureBoth('chat');

  await failApi(page, '/bookings/*/messages');
  const resumeApi = await stallApi(page, '/bookings/*/messages');
  await clickButton(page, t('chat:send'));
  await capture(page, 'booking-chat-sending');
  await resumeApi();
  await expect(page.getByText(t('chat:failed'))).toBeVisible();
  await capture(page, 'booking-chat-failed');
});

test('Booking travellers and tickets', async ({ openApp, t }) => {
  const { agent, booking, page, agentPage, captureBoth, showSection } =
    await openWorkspaces(openApp);
  await showSection(t('bookings:sections.travellers'));
  await clickButton(
    page,
    t('passports:editTraveller', { name: 'LAYLA HADDAD' }),
  );
  await page
    .getByRole('textbox', { name: t('passports:fields.givenName') })
    .fill('LAYLA MARIAM');
  await capture(page, 'booking-correct-passport');
  await clickButton(page, t('passports:correction.save'));
  await expect(agentPage.getByText('LAYLA MARIAM HADDAD')).toBeVisible();
  await captureBoth('travellers');

  await showSection(t('bookings:sections.tickets'));
  await captureBoth('tickets-empty');
  await updateBookingStatus(agent, booking, { status: 'paid' });
  await uploadAttachment(agent, booking, 'E-ticket Sami Haddad.pdf');
  await uploadAttachment(agent, booking, 'تذكرة ليلى.pdf');
  await clickButton(
    page,
    t('bookings:tickets.open', { fileName: 'تذكرة ليلى.pdf' }),
  );
  await failApi(agentPage, '/bookings/*/attachments');
  const resumeApi = await stallApi(agentPage, '/bookings/*/attachments');
  await attachTicket(agentPage, t, buildPdfFile('Receipt.pdf'));
  await captureBoth('tickets');

  await resumeApi();
  await goOffline(page);
  await clickButton(
    page,
    t('bookings:tickets.open', { fileName: 'E-ticket Sami Haddad.pdf' }),
  );
  await captureBoth('tickets-failed');
  await clickTab(page, t('bookings:sections.travellers'));
  await capture(page, 'booking-travellers-offline');

  await clickButton(
    agentPage,
    t('bookings:tickets.delete.action', {
      fileName: 'E-ticket Sami Haddad.pdf',
    }),
  );
  await capture(agentPage, 'booking-delete-file');
});

test('Booking with a suspended agency, then a deleted traveller', async ({
  openApp,
  t,
}) => {
  const { traveller, agent, page, agentPage, captureBoth } =
    await openWorkspaces(openApp);
  await updateAgencyStatus(agent, {
    status: 'suspended',
    reason: 'Licence expired',
  });
  await expect(
    page.getByText(t('bookings:suspended.traveller.unpaid')),
  ).toBeVisible();
  await expect(
    agentPage.getByText(t('bookings:suspended.agent.unpaid')),
  ).toBeVisible();
  await captureBoth('suspended');
  await clickTab(agentPage, t('bookings:sections.travellers'));
  await capture(agentPage, 'booking-passports-locked');

  await traveller.api.delete('/me');
  await expect(
    agentPage.getByText(t('passports:access.removed')),
  ).toBeVisible();
  await capture(agentPage, 'booking-passports-removed');
  await clickTab(agentPage, t('bookings:sections.overview'));
  await capture(agentPage, 'booking-deleted-traveller');
  await clickTab(agentPage, t('bookings:sections.chat'));
  await capture(agentPage, 'booking-chat-closed');
});
