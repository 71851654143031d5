import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceServerClock } from '../../../dev/testing/advanceServerClock';
import {
  cedarOffer,
  createAppWithOffers,
  marsaOffer,
} from '../../../dev/testing/createAppWithOffers';
import { buildPage } from '../../../dev/testing/fixtures/market';
import { OfferCard } from '../../components/offers';
import type { Offer, OfferPage } from '../../types/api.generated';

const OFFERS_ROUTE = 'GET /requests/{id}/offers';

/** Resolves after the refetch that follows the subscription, so that later calls have one cause. */
async function openSubscribedRequest(offers: Offer[]) {
  const app = await createAppWithOffers(offers);
  await app.launch('RequestDetail', { requestId: 'request-1' });
  await screen.findByRole('timer');
  await waitFor(() => expect(app.api.getCalls(OFFERS_ROUTE)).toHaveLength(2));
  return app;
}

function buildOffers(count: number) {
  return Array.from({ length: count }, (_value, index) => ({
    ...marsaOffer,
    id: `offer-${index + 10}`,
  }));
}

/** React creates a props object each time that a card's parent renders it. */
function getCardProps() {
  return screen.UNSAFE_getAllByType(OfferCard).map(card => card.props);
}

describe('live offers', () => {
  it('shows an offer that arrives', async () => {
    const app = await openSubscribedRequest([]);

    app.publishOffers([marsaOffer]);

    expect(await screen.findByText('£1,236')).toBeOnTheScreen();
  });

  it('announces an offer that arrives', async () => {
    const app = await openSubscribedRequest([]);

    app.publishOffers([{ ...marsaOffer, isNew: true }]);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'New offer from Marsa Voyages: £1,236',
      ),
    );
  });

  it('holds 50 offers after 50 events at once', async () => {
    const app = await openSubscribedRequest([]);

    for (let count = 1; count <= 50; count += 1) {
      app.publishOffers(buildOffers(count));
    }

    expect(await screen.findByText('50 live offers')).toBeOnTheScreen();
  });

  it('refetches again for an event that arrives during a refetch', async () => {
    const app = await openSubscribedRequest([]);
    app.publishOffers([]);
    app.api.setResponse(OFFERS_ROUTE, () => {
      app.publishOffers([cedarOffer, marsaOffer]);
      return new Promise<OfferPage>(resolve =>
        setTimeout(() => resolve(buildPage([marsaOffer])), 100),
      );
    });

    expect(await screen.findByText('2 live offers')).toBeOnTheScreen();
  });

  it('shows the offers missed while the socket was down', async () => {
    const app = await openSubscribedRequest([]);

    app.sockets.closeConnections();
    app.setOffers([marsaOffer]);

    expect(await screen.findByText('Marsa Voyages')).toBeOnTheScreen();
  });

  it('receives events again after returning from background with a half-open socket', async () => {
    const app = await openSubscribedRequest([]);
    await app.setAppState('background');
    app.sockets.makeConnectionsHalfOpen();
    app.setOffers([marsaOffer]);

    await app.setAppState('active');

    expect(await screen.findByText('Marsa Voyages')).toBeOnTheScreen();
    await waitFor(() =>
      expect(app.sockets.getSubscribedRooms()).toContain('request:request-1'),
    );
  });

  it('shows an offer as expired when its validUntil passes', async () => {
    const offer = { ...marsaOffer, validUntil: '2027-01-10T12:00:00Z' };
    const app = await openSubscribedRequest([offer]);

    app.setOffers([{ ...offer, isExpired: true }]);
    advanceServerClock(app, 'traveller-1', offer.validUntil);

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it('says that it is reconnecting', async () => {
    const app = await openSubscribedRequest([]);

    app.sockets.close();

    expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('shows cached offers after a cold start without a network', async () => {
    const app = await openSubscribedRequest([marsaOffer]);
    await app.terminate();
    app.api.dropResponses(OFFERS_ROUTE);
    await app.setOnline(false);

    await app.launch('RequestDetail', { requestId: 'request-1' });

    expect(screen.getByText('Marsa Voyages')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  it('renders only the new card when an offer joins a list of 100', async () => {
    const offers = [
      { ...cedarOffer, id: 'cheapest', totalPrice: '900.00' },
      ...buildOffers(99),
    ];
    const app = await openSubscribedRequest(offers);
    const previousProps = getCardProps().slice(0, 5);

    app.publishOffers(offers.toSpliced(1, 0, cedarOffer));
    await screen.findByText('101 live offers');

    const renderedProps = getCardProps()
      .slice(0, 6)
      .filter(props => !previousProps.includes(props));
    expect(renderedProps).toMatchObject([{ offer: { id: cedarOffer.id } }]);
  });

  it('renders only the countdown on a tick', async () => {
    await openSubscribedRequest([marsaOffer]);
    const waitForTick = () => {
      const previousProps = screen.getByRole('timer').props;
      return waitFor(() =>
        expect(screen.getByRole('timer').props).not.toBe(previousProps),
      );
    };
    await waitForTick();
    const expected = screen.getByText('1 live offer').props;

    await waitForTick();

    expect(screen.getByText('1 live offer').props).toBe(expected);
  });
});
