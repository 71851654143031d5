import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  buildPdfFile,
  clickButton,
  clickTab,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  expect,
  goOffline,
  postTripRequest,
  submitOffer,
  test,
} from './support';
import { fillPassports, openPassportForm } from './support/selection';
import {
  attachTicket,
  getStatusTimeline,
  sendMessage,
} from './support/workspace';

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

async function openFile(page: Page, fileName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await clickButton(page, `Open ${fileName}`);
  return readFile(await (await download).path());
}

test('a traveller and an agent go from selection to an opened ticket', async ({
  openApp,
  t,
}) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const tripRequest = await postTripRequest(traveller);
  const offer = await submitOffer(agent, tripRequest);
  const ticket = buildPdfFile('تذكرة.pdf');
  const page = await openApp(traveller);
  const agentPage = await openApp(agent);

  await test.step('the traveller selects the offer', async () => {
    await openPassportForm(page, t, tripRequest, offer);
    await fillPassports(page, t);
    await clickButton(page, 'Confirm and share');
    await expect(getStatusTimeline(page, t, 'awaiting_payment')).toBeVisible();
  });

  await test.step('the traveller copies the instructions that the agent writes', async () => {
    await clickTab(agentPage, 'Bookings');
    await agentPage.getByRole('button', { name: 'Layla Haddad' }).click();
    await clickButton(agentPage, 'Write payment instructions');
    await agentPage
      .getByLabel('How to pay')
      .fill('Transfer to account 12345678');
    await clickButton(agentPage, 'Send to traveller');
    await clickButton(page, 'Copy: Payment instructions');
    await expect
      .poll(() => readClipboard(page))
      .toBe('Transfer to account 12345678');
  });

  await test.step('the agent records the payment', async () => {
    await clickButton(agentPage, 'Payment received');
    await clickButton(agentPage, 'Mark as paid');
    await expect(getStatusTimeline(page, t, 'paid')).toBeVisible();
  });

  await test.step('the agent copies a passport number', async () => {
    await clickTab(agentPage, 'Travellers');
    await agentPage
      .getByLabel('LAYLA HADDAD')
      .getByRole('button', { name: 'Copy: Passport number' })
      .click();
    await expect.poll(() => readClipboard(agentPage)).toBe('AB1234567');
  });

  await test.step('the agent issues the ticket', async () => {
    await clickTab(agentPage, 'Tickets');
    await attachTicket(agentPage, t, ticket);
    await clickButton(agentPage, 'Tickets issued');
    await clickButton(agentPage, 'Mark as ticketed');
    await expect(getStatusTimeline(page, t, 'ticketed')).toBeVisible();
  });

  await test.step('the traveller opens the ticket, online and offline', async () => {
    await clickButton(page, 'View tickets');
    expect(await openFile(page, ticket.name)).toEqual(ticket.buffer);
    await goOffline(page);
    expect(await openFile(page, ticket.name)).toEqual(ticket.buffer);
  });
});

test('both parties see concurrent messages once, in the same order', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const booking = await createBooking(traveller, agent);
  const page = await openApp(traveller);
  const agentPage = await openApp(agent);
  for (const chatPage of [page, agentPage]) {
    await chatPage.goto(`/#safarsouq://chats/${booking.id}`);
    await expect(chatPage.getByText('No messages yet')).toBeVisible();
  }

  await Promise.all(
    Array.from({ length: 10 }, (_value, index) =>
      sendMessage(index % 2 ? agent : traveller, booking, `Text ${index}`),
    ),
  );

  const messageText = /^Text \d$/;
  await expect(page.getByText(messageText)).toHaveCount(10);
  await expect(agentPage.getByText(messageText)).toHaveText(
    await page.getByText(messageText).allTextContents(),
  );
});

test('scrolling up a long chat loads its first message', async ({
  openApp,
}) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const booking = await createBooking(traveller, agent);
  for (let sequence = 1; sequence <= 60; sequence++) {
    await sendMessage(agent, booking, `Text ${sequence}`);
  }
  const page = await openApp(traveller);
  await page.goto(`/#safarsouq://chats/${booking.id}`);
  await page.getByText('Text 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText('Text 1', { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
