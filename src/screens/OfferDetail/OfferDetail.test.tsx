import { screen } from '@testing-library/react-native';
import { createAppWithOffers } from '../../../dev/testing/createAppWithOffers';
import {
  buildDirectLeg,
  buildOffer,
  buildSegment,
} from '../../../dev/testing/fixtures/market';
import type { Offer } from '../../types/api.generated';

async function openOffer(overrides: Partial<Offer>) {
  const app = await createAppWithOffers([buildOffer(overrides)]);
  await app.launch('OfferDetail', {
    requestId: 'request-1',
    offerId: 'offer-1',
  });
  await screen.findByText('Marsa Voyages');
}

describe('OfferDetail', () => {
  it('shows the layover between two segments', async () => {
    await openOffer({
      legs: [{ ...buildDirectLeg(buildSegment()), stops: 1 }],
      segments: [
        buildSegment({ to: 'DOH', layoverMinutes: 90 }),
        buildSegment({ from: 'DOH', departAt: '2027-03-13T02:10' }),
      ],
    });

    expect(screen.getByText('1h 30m in Doha')).toBeOnTheScreen();
  });

  it('says what the last revision changed', async () => {
    await openOffer({
      status: 'revised',
      changes: ['price', 'baggage'],
      previousTotalPrice: { amount: '1300.00', currency: 'GBP' },
    });

    expect(
      screen.getByText(
        'Changed: price, baggage. The total went from £1,300 to £1,236.',
      ),
    ).toBeOnTheScreen();
  });

  it('says when the request no longer has the offer', async () => {
    const app = await createAppWithOffers([]);

    await app.launch('OfferDetail', {
      requestId: 'request-1',
      offerId: 'offer-1',
    });

    expect(
      await screen.findByText('This is no longer available.'),
    ).toBeOnTheScreen();
  });

  it('disables Select for an expired offer', async () => {
    await openOffer({ isExpired: true, allowedActions: [] });

    expect(
      screen.getByRole('button', { name: 'Select this offer' }),
    ).toBeDisabled();
  });
});
