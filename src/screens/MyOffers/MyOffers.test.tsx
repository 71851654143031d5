import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildOffer, buildPage } from '../../../dev/testing/fixtures/market';
import {
  buildAgencyOffer,
  buildMarketItem,
  buildPoolItem,
} from '../../../dev/testing/fixtures/marketItems';
import { buildAgent } from '../../../dev/testing/fixtures/users';
import type { AgencyOffer, OfferScope } from '../../types/api.generated';

async function launchMyOffers(scope: OfferScope, agencyOffer: AgencyOffer) {
  const app = await createTestApp({ user: buildAgent() });
  app.api.setResponse('GET /offers', ({ query }) =>
    buildPage(query.scope === scope ? [agencyOffer] : []),
  );
  await app.launch('Tabs', { screen: 'MyOffers' });
  return app;
}

describe('MyOffers', () => {
  it('counts the competing offers', async () => {
    await launchMyOffers(
      'live',
      buildAgencyOffer({ item: buildMarketItem({ offerCount: 4 }) }),
    );

    expect(await screen.findByText('3 other offers')).toBeOnTheScreen();
  });

  it('lists a lost offer under Ended', async () => {
    await launchMyOffers(
      'ended',
      buildAgencyOffer({ offer: buildOffer({ status: 'lost' }) }),
    );

    fireEvent.press(await screen.findByRole('tab', { name: 'Ended' }));

    expect(await screen.findByText('Not selected')).toBeOnTheScreen();
  });

  it('links to the booking of each pool member who selected', async () => {
    await launchMyOffers(
      'selected',
      buildAgencyOffer({
        item: buildPoolItem(),
        bookingIds: ['booking-1', 'booking-2'],
      }),
    );

    fireEvent.press(await screen.findByRole('tab', { name: 'Selected' }));

    expect(await screen.findByText('Selected by 2 members')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Booking \d/ })).toHaveLength(
      2,
    );
  });

  it('removes an offer from Live when it ends', async () => {
    const app = await launchMyOffers('live', buildAgencyOffer());
    await screen.findByText('London to Dubai');

    app.api.setResponse('GET /offers', buildPage([]));
    app.sockets.replayEvent({
      type: 'offer.updated',
      room: 'user:agent-1',
      resourceId: 'offer-1',
    });

    expect(await screen.findByText('No live offers')).toBeOnTheScreen();
  });
});
