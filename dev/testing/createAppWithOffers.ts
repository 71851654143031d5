import type { Offer, TripRequest } from '../../src/types/api.generated';
import { createTestApp, type TestApp } from './createTestApp';
import { buildOffer, buildPage, buildTripRequest } from './fixtures/market';

export const marsaOffer = buildOffer();

export const cedarOffer = buildOffer({
  id: 'offer-2',
  agencyId: 'agency-2',
  agencyName: 'Cedar Travel',
  totalPrice: '1084.00',
  perPersonPrice: '542.00',
  checkedBagKg: 0,
  refundable: false,
  stops: 1,
});

export interface AppWithOffers extends TestApp {
  /** Changes the server's offers without an event. */
  setOffers(offers: Offer[]): void;
  /** Changes the server's offers and sends an event to the request's room. */
  publishOffers(offers: Offer[]): void;
}

/** A traveller's app whose server holds the trip request `request-1`. */
export async function createAppWithOffers(
  initialOffers: Offer[],
  overrides?: Partial<TripRequest>,
): Promise<AppWithOffers> {
  const app = await createTestApp();
  const setOffers = (offers: Offer[]): void =>
    app.api.setResponse('GET /requests/{id}/offers', buildPage(offers));
  app.api.setResponse('GET /requests/{id}', buildTripRequest(overrides));
  setOffers(initialOffers);

  return {
    ...app,
    setOffers,
    publishOffers(offers) {
      setOffers(offers);
      app.sockets.replayEvent({
        type: 'offer.updated',
        room: 'request:request-1',
        resourceId: 'offer-1',
      });
    },
  };
}
