import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  cedarOffer,
  createAppWithOffers,
  marsaOffer,
} from '../../../dev/testing/createAppWithOffers';
import type { Offer } from '../../types/api.generated';

async function compareOffers(offers: Offer[]) {
  const app = await createAppWithOffers(offers);
  await app.launch('Compare', {
    requestId: 'request-1',
    offerIds: offers.map(offer => offer.id),
  });
  await screen.findByText('Baggage');
  return app;
}

describe('Compare', () => {
  it('marks the lowest price as the best value', async () => {
    await compareOffers([cedarOffer, marsaOffer]);

    expect(
      screen.getByLabelText('Cedar Travel, £1,084, £542 each, Best value'),
    ).toBeOnTheScreen();
  });

  it('shows how much more another offer costs', async () => {
    await compareOffers([cedarOffer, marsaOffer]);

    expect(screen.getByText('+£152')).toBeOnTheScreen();
  });

  it('omits a price per person that equals the total', async () => {
    await compareOffers([
      { ...cedarOffer, perPersonPrice: cedarOffer.totalPrice },
      marsaOffer,
    ]);

    expect(screen.queryByText('£1,084 each')).not.toBeOnTheScreen();
  });

  it('does not mark a lowest price that has a warning', async () => {
    await compareOffers([
      { ...cedarOffer, warnings: ['different_dates'] },
      marsaOffer,
    ]);

    expect(
      screen.getByLabelText('Cedar Travel, £1,084, £542 each'),
    ).toBeOnTheScreen();
  });

  it('does not rank prices in different currencies', async () => {
    await compareOffers([{ ...cedarOffer, currency: 'EUR' }, marsaOffer]);

    expect(screen.queryByLabelText(/each.*Best value/)).toBeNull();
  });

  it('hides equal rows with "Differences only"', async () => {
    await compareOffers([cedarOffer, marsaOffer]);

    fireEvent.press(screen.getByRole('switch', { name: 'Differences only' }));

    expect(screen.queryByText('Not included')).toBeNull();
    expect(screen.getByText('Baggage')).toBeOnTheScreen();
  });

  it('offers Retry when a revision cannot be fetched', async () => {
    const app = await compareOffers([cedarOffer, marsaOffer]);

    app.publishOffers([cedarOffer, { ...marsaOffer, version: 2 }]);
    app.api.dropResponses('GET /requests/{id}/offers');

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('disables Select for an offer that is withdrawn meanwhile', async () => {
    const app = await compareOffers([cedarOffer, marsaOffer]);

    app.publishOffers([
      marsaOffer,
      { ...cedarOffer, status: 'withdrawn', allowedActions: [] },
    ]);

    await waitFor(() =>
      expect(
        screen.getByLabelText('Select this offer, Cedar Travel'),
      ).toBeDisabled(),
    );
  });
});
