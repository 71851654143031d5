import {
  capture,
  createBooking,
  createTraveller,
  createVerifiedAgency,
  failApi,
  goOffline,
  postTripRequest,
  reviseOffer,
  stallApi,
  submitOffer,
  test,
} from '../support';

test('notifications of a traveller', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency({
    legalName: 'Al Manara International Travel',
  });
  const { id } = await createBooking(traveller, agent);
  await agent.api.patch(`/bookings/${id}/status`, { status: 'paid' });
  await traveller.api.post('/notifications/read', {});
  await agent.api.post(`/bookings/${id}/messages`, {
    text: 'Window or aisle?',
  });
  const tripRequest = await postTripRequest(traveller, { destination: 'DOH' });
  const offer = await submitOffer(agent, tripRequest, {
    totalPrice: '12480.50',
  });
  await reviseOffer(agent, tripRequest, offer, { totalPrice: '11990' });

  const page = await openApp(traveller);
  const bell = page.getByLabel(
    t('notifications:labelWithUnread', {
      label: t('notifications:title'),
      total: 3,
    }),
  );
  await bell.waitFor();
  await capture(page, 'notifications-badges');
  await bell.click();
  await page.getByText(t('notifications:type.message.body')).waitFor();
  await capture(page, 'notifications');
  await goOffline(page);
  await capture(page, 'notifications-offline');
});

test('notifications of an agent', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const agent = await createVerifiedAgency();
  const tripRequest = await postTripRequest(traveller, { destination: 'DOH' });
  await submitOffer(agent, tripRequest);
  await traveller.api.post(`/requests/${tripRequest.id}/cancel`);
  await createBooking(traveller, agent);

  const page = await openApp(agent);
  await page.getByRole('button', { name: t('notifications:title') }).click();
  await page.getByText(t('notifications:type.offer_lost.body')).waitFor();
  await capture(page, 'notifications-agent');
});

test('notification banner', async ({ openApp, t }) => {
  const page = await openApp(await createTraveller());
  await page.getByRole('tab', { name: t('navigation:Account') }).click();
  // Repeating the message restores the banner if it times out during the capture.
  await page.evaluate('emitPushMessage(); setInterval(emitPushMessage, 100)');
  await capture(page, 'notifications-banner');
});

test('notifications without data', async ({ openApp, t }) => {
  const page = await openApp(await createTraveller());
  const retryButton = page.getByRole('button', { name: t('common:retry') });
  const restoreApi = await failApi(page, '/notifications*');
  const resumeApi = await stallApi(page, '/notifications*');

  await page.getByRole('button', { name: t('notifications:title') }).click();
  await capture(page, 'notifications-loading');
  await resumeApi();
  await retryButton.waitFor();
  await capture(page, 'notifications-error');
  await restoreApi();
  await retryButton.click();
  await page.getByText(t('notifications:empty.title')).waitFor();
  await capture(page, 'notifications-empty');
});
