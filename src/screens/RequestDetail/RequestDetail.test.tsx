import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  cedarOffer,
  createAppWithOffers,
  marsaOffer,
} from '../../../dev/testing/createAppWithOffers';
import {
  buildPool,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import type { Offer, TripRequest } from '../../types/api.generated';

async function openRequest(offers: Offer[], overrides?: Partial<TripRequest>) {
  const app = await createAppWithOffers(offers, overrides);
  await app.launch('RequestDetail', { requestId: 'request-1' });
  await screen.findByRole('heading', { name: 'Dubai' });
  return app;
}

function getListedAgencies() {
  return screen
    .queryAllByText(/^(Cedar Travel|Marsa Voyages)$/)
    .map(text => text.children.join(''));
}

describe('the offers of a request', () => {
  it('shows the previous price of a revised offer', async () => {
    await openRequest([
      {
        ...cedarOffer,
        status: 'revised',
        previousTotalPrice: { amount: '1140.00', currency: 'GBP' },
      },
    ]);

    expect(screen.getByText('Updated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Was £1,140')).toBeOnTheScreen();
  });

  it('labels the cheapest offer', async () => {
    await openRequest([cedarOffer, marsaOffer]);

    expect(
      screen.getByRole('button', { name: 'Cedar Travel' }),
    ).toHaveTextContent(/Cheapest/);
  });

  it.each([
    ['Withdrawn', { status: 'withdrawn' }],
    ['Expired', { isExpired: true }],
    ['Not selected', { status: 'lost' }],
  ] as const)('labels an ended offer "%s"', async (label, fields) => {
    await openRequest([{ ...cedarOffer, ...fields }]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it.each(['Refundable', 'Checked bag', 'Direct'])(
    'filters by "%s"',
    async name => {
      await openRequest([cedarOffer, marsaOffer]);

      fireEvent.press(screen.getByRole('checkbox', { name }));

      expect(getListedAgencies()).toEqual(['Marsa Voyages']);
    },
  );

  it('offers to clear filters that match nothing', async () => {
    await openRequest([cedarOffer]);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Refundable' }));

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(getListedAgencies()).toEqual(['Cedar Travel']);
  });

  it('sorts by duration', async () => {
    const slowLegs = cedarOffer.legs.map(leg => ({
      ...leg,
      durationMinutes: 700,
    }));
    await openRequest([{ ...cedarOffer, legs: slowLegs }, marsaOffer]);

    fireEvent.press(screen.getByRole('button', { name: /Sort and filter/ }));
    fireEvent.press(await screen.findByText('Shortest trip'));
    fireEvent.press(screen.getByRole('button', { name: 'Show 2 offers' }));

    expect(getListedAgencies()).toEqual(['Marsa Voyages', 'Cedar Travel']);
  });

  it('compares at most three offers', async () => {
    await openRequest(['A', 'B', 'C', 'D'].map(id => ({ ...marsaOffer, id })));

    screen
      .getAllByRole('checkbox', { name: /Compare/ })
      .forEach(checkbox => fireEvent.press(checkbox));

    expect(
      screen.getByRole('button', { name: 'Compare 3 offers' }),
    ).toBeEnabled();
  });

  it('marks new offers viewed when the traveller leaves', async () => {
    const app = await openRequest([{ ...marsaOffer, isNew: true }]);
    const route = 'POST /requests/{id}/offers-viewed';
    app.api.setResponse(route, buildTripRequest());

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() =>
      expect(app.api.getCalls(route)).toMatchObject([
        { body: { viewedAt: marsaOffer.createdAt } },
      ]),
    );
  });
});

describe('the status of a request', () => {
  it("counts down by the server's clock when the phone's is 10 minutes slow", async () => {
    const serverTimeMs = Date.now() + 10 * 60_000;
    const app = await createAppWithOffers([], {
      windowEndsAt: new Date(serverTimeMs + 119 * 60_000).toISOString(),
    });
    app.api.setServerTime(new Date(serverTimeMs).toISOString());

    await app.launch('RequestDetail', { requestId: 'request-1' });

    expect(await screen.findByRole('timer')).toHaveTextContent(/01:5\d:\d\d/);
  });

  it.each([
    ['Your trip is on the market', {}],
    [
      'Waiting for one more traveller',
      { poolId: 'pool-1', pool: buildPool({ missingMemberCount: 1 }) },
    ],
    ['Ready to choose', { status: 'closed', offerCount: 1 }],
    ['Closed with no offers', { status: 'closed' }],
    ['Request expired', { status: 'expired' }],
    ['You left this pool', { status: 'cancelled', poolId: 'pool-1' }],
    ['You selected an offer', { status: 'selected', bookingId: 'booking-1' }],
  ] as const)('says "%s"', async (title, overrides) => {
    await openRequest([], overrides);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    const app = await openRequest([]);
    app.api.setResponse('POST /requests/{id}/cancel', () => {
      const cancelledRequest = buildTripRequest({
        status: 'cancelled',
        allowedActions: ['post_again'],
      });
      app.api.setResponse('GET /requests/{id}', cancelledRequest);
      return cancelledRequest;
    });

    fireEvent.press(screen.getByRole('button', { name: 'More' }));
    fireEvent.press(await screen.findByText('Cancel request'));
    await screen.findByText('Cancel this request?');
    fireEvent.press(screen.getAllByText('Cancel request').at(-1)!);

    expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const app = await createAppWithOffers([]);
    app.api.dropResponses('GET /requests/{id}/offers');
    await app.launch('RequestDetail', { requestId: 'request-1' });
    const retryButton = await screen.findByRole('button', {
      name: 'Retry',
      disabled: false,
    });

    app.setOffers([marsaOffer]);
    fireEvent.press(retryButton);

    expect(await screen.findByText('Marsa Voyages')).toBeOnTheScreen();
  });
});
