import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildPage,
  buildPool,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import { pressButton, selectTab } from '../../../dev/testing/userActions';
import type { TripRequest } from '../../types/api.generated';

const FIVE_OFFERS = {
  offerCount: 5,
  lowestPrice: { amount: '1084.00', currency: 'GBP' },
};
const cancelledRequest = buildTripRequest({
  status: 'cancelled',
  allowedActions: ['post_again'],
});

async function launchRequests(active: TripRequest[], past: TripRequest[] = []) {
  const app = await createTestApp();
  const listsByScope: Record<string, TripRequest[]> = { active, past };
  app.api.setResponse('GET /requests', ({ query }) =>
    buildPage(listsByScope[query.scope ?? ''] ?? [...active, ...past]),
  );
  await app.launch();
  return app;
}

describe('Requests', () => {
  it('invites a new traveller to post a first trip', async () => {
    await launchRequests([]);

    expect(await screen.findByText('Post your first trip')).toBeOnTheScreen();
  });

  it('tells a traveller with only past requests that none is active', async () => {
    await launchRequests([], [cancelledRequest]);

    expect(await screen.findByText('No active requests')).toBeOnTheScreen();
  });

  it('shows the offer count and the lowest price', async () => {
    await launchRequests([buildTripRequest(FIVE_OFFERS)]);

    expect(await screen.findByText('5 offers from £1,084')).toBeOnTheScreen();
  });

  it('counts the offers that the traveller has not seen', async () => {
    await launchRequests([
      buildTripRequest({ ...FIVE_OFFERS, newOfferCount: 2 }),
    ]);

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  it('shows the time left in an open window', async () => {
    await launchRequests([
      buildTripRequest({ windowEndsAt: '2027-01-10T19:30:00Z' }),
    ]);

    expect(await screen.findByText(/^31h \d\dm left$/)).toBeOnTheScreen();
  });

  it('shows the selection deadline once the window has closed', async () => {
    await launchRequests([
      buildTripRequest({ ...FIVE_OFFERS, status: 'closed' }),
    ]);

    expect(await screen.findByText('Choose by 18 Jan')).toBeOnTheScreen();
  });

  it('says that a pool of one waits for another traveller', async () => {
    await launchRequests([
      buildTripRequest({
        poolId: 'pool-1',
        pool: buildPool({ missingMemberCount: 1 }),
      }),
    ]);

    expect(
      await screen.findByText('Waiting for one more traveller'),
    ).toBeOnTheScreen();
  });

  it('updates a card when an offer arrives', async () => {
    const app = await launchRequests([buildTripRequest()]);
    await screen.findByText('Waiting for offers');
    await waitFor(() =>
      expect(app.sockets.getSubscribedRooms()).toContain('user:traveller-1'),
    );
    app.api.setResponse(
      'GET /requests',
      buildPage([buildTripRequest(FIVE_OFFERS)]),
    );

    app.sockets.replayEvent({
      type: 'offer.created',
      room: 'user:traveller-1',
      resourceId: 'offer-1',
    });

    expect(await screen.findByText('5 offers from £1,084')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const app = await createTestApp();
    app.api.setProblem('GET /requests', { status: 500, code: 'internal' });
    await app.launch();
    await screen.findByText('We couldn’t load this');
    app.api.setResponse('GET /requests', buildPage([buildTripRequest()]));

    await pressButton('Retry');

    expect(await screen.findByText('Waiting for offers')).toBeOnTheScreen();
  });

  it('opens a past request in the form on Post again', async () => {
    const app = await launchRequests([], [cancelledRequest]);
    app.api.setResponse('GET /requests/{id}', cancelledRequest);
    await selectTab('Past');

    await pressButton('Post again: Dubai');

    expect(
      await screen.findByText('Fri 12 Mar – Fri 19 Mar'),
    ).toBeOnTheScreen();
  });
});
