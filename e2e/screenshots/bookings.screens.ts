import {
  capture,
  clickButton,
  clickTab,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  expect,
  failApi,
  postTripRequest,
  selectOffer,
  stallApi,
  submitOffer,
  test,
} from '../support';
import {
  sendMessage,
  updateBookingStatus,
  updatePaymentInstructions,
} from '../support/workspace';

test('Bookings', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const statusesByDestination = {
    MLE: ['paid', 'ticketed'],
    IST: ['paid'],
  } as const;
  for (const [destination, statuses] of Object.entries(statusesByDestination)) {
    const tripRequest = await postTripRequest(traveller, { destination });
    const booking = await selectOffer(
      traveller,
      await submitOffer(agent, tripRequest),
    );
    for (const status of statuses) {
      await updateBookingStatus(agent, booking, { status });
    }
  }
  const booking = await createBooking(traveller, agent);
  await updatePaymentInstructions(agent, booking, 'Pay by card at our office.');
  await sendMessage(agent, booking, 'Your seats are held until Friday.');

  const agentPage = await openApp(agent);
  await clickTab(agentPage, t('bookings:list.title'));
  await expect(agentPage.getByText(booking.reference)).toBeVisible();
  await capture(agentPage, 'bookings-agent');
  const page = await openApp(traveller);
  await clickTab(page, t('bookings:list.title'));
  await expect(page.getByText(booking.reference)).toBeVisible();
  await capture(page, 'bookings');

  await failApi(page, '/bookings/*');
  const resumeApi = await stallApi(page, '/bookings/*');
  await page.getByText(booking.reference).click();
  await capture(page, 'booking-loading');
  await resumeApi();
  await expect(page.getByText(t('components:errorTitle'))).toBeVisible();
  await capture(page, 'booking-error');
});

test('Bookings loading, error and empty', async ({ openApp, t }) => {
  const page = await openApp(await createTraveller());
  const restoreApi = await failApi(page, '/bookings');
  const resumeApi = await stallApi(page, '/bookings');
  await clickTab(page, t('bookings:list.title'));
  await capture(page, 'bookings-loading');
  await resumeApi();
  await expect(page.getByText(t('components:errorTitle'))).toBeVisible();
  await capture(page, 'bookings-error');
  await restoreApi();
  await clickButton(page, t('retry'));
  await expect(page.getByText(t('bookings:list.empty.title'))).toBeVisible();
  await capture(page, 'bookings-empty');
});
