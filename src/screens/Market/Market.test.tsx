import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildPage } from '../../../dev/testing/fixtures/market';
import {
  buildAgencyOffer,
  buildMarketItem,
  buildMarketItemDetail,
  buildPoolItem,
} from '../../../dev/testing/fixtures/marketItems';
import { buildAgency, buildAgent } from '../../../dev/testing/fixtures/users';
import { pressButton, selectTab } from '../../../dev/testing/userActions';

const cairoItem = buildMarketItem({ id: 'request-2', origin: 'CAI' });

async function launchMarket(item = buildMarketItem()) {
  const app = await createTestApp({ user: buildAgent() });
  app.api.setResponse('GET /market', buildPage([item]));
  await app.launch();
  await screen.findByText('London to Dubai');
  return app;
}

describe('Market', () => {
  it('does not request the list for a pending agency', async () => {
    const app = await createTestApp({
      user: buildAgent({ agency: buildAgency({ status: 'pending' }) }),
    });

    await app.launch();

    await screen.findByRole('heading', { name: 'Pending verification' });
    expect(app.api.getCalls('GET /market')).toEqual([]);
  });

  it("opens a request's editor", async () => {
    const app = await launchMarket();
    app.api.setResponse('GET /market/{id}', buildMarketItemDetail());

    await pressButton('Make offer');

    expect(
      await screen.findByRole('button', { name: 'Submit offer' }),
    ).toBeOnTheScreen();
  });

  it("shows the agency's own price", async () => {
    await launchMarket(buildAgencyOffer().item);

    expect(screen.getByText('You offered £1,236')).toBeOnTheScreen();
  });

  it('shows a pool as one row with its members and seats', async () => {
    await launchMarket(buildPoolItem());

    expect(screen.getByText('March · 3 members · 7 seats')).toBeOnTheScreen();
  });

  it('does not invite an offer on a pool of one', async () => {
    await launchMarket(buildPoolItem({ missingMemberCount: 1 }));

    expect(screen.getByText('Needs one more traveller')).toBeOnTheScreen();
  });

  it('drops a request that has ended when the agent returns to the tab', async () => {
    const app = await launchMarket();
    await pressButton('Account');
    await screen.findByRole('heading', { name: 'Account' });
    app.api.setResponse('GET /market', buildPage([cairoItem]));

    await pressButton('Market');

    await screen.findByText('Cairo to Dubai');
    expect(screen.queryByText('London to Dubai')).toBeNull();
  });

  it('lists the chosen view', async () => {
    const app = await launchMarket();
    app.api.setResponse('GET /market', ({ query }) =>
      buildPage(query.view === 'closing_soon' ? [cairoItem] : []),
    );

    await selectTab('Closing soon');

    expect(await screen.findByText('Cairo to Dubai')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    const app = await launchMarket();
    app.api.setResponse('GET /market', ({ query }) =>
      buildPage(query.cabin === 'first' ? [] : [buildMarketItem()]),
    );
    await pressButton('Cabin');
    fireEvent.press(await screen.findByRole('radio', { name: 'First' }));

    await pressButton('Clear filters');

    expect(await screen.findByText('London to Dubai')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const app = await createTestApp({ user: buildAgent() });
    app.api.setResponse('GET /market', ({ query }) =>
      query.cursor
        ? buildPage([cairoItem])
        : buildPage([buildMarketItem()], 'page-2'),
    );
    await app.launch();

    await waitFor(() => {
      fireEvent(screen.getByText('London to Dubai'), 'endReached');
      expect(screen.getByText('Cairo to Dubai')).toBeOnTheScreen();
    });
  });

  it('counts only the posted requests that are not listed', async () => {
    const app = await launchMarket();

    for (const resourceId of ['request-1', 'request-2', 'request-3']) {
      app.sockets.replayEvent({
        type: 'request.created',
        room: 'market',
        resourceId,
      });
    }

    expect(
      await screen.findByRole('button', { name: '2 new requests' }),
    ).toBeOnTheScreen();
  });

  it('lists new requests when their pill is pressed', async () => {
    const app = await launchMarket();
    app.sockets.replayEvent({
      type: 'request.created',
      room: 'market',
      resourceId: cairoItem.id,
    });
    await screen.findByText('1 new request');
    app.api.setResponse('GET /market', buildPage([cairoItem]));

    await pressButton('1 new request');

    expect(await screen.findByText('Cairo to Dubai')).toBeOnTheScreen();
  });
});
