import { fireEvent, screen } from '@testing-library/react-native';
import type {
  AgencyOffer,
  MarketItemDetail,
  SubmitOfferInput,
} from '../../src/types/api.generated';
import { createTestApp, type TestApp } from './createTestApp';
import { buildOffer, buildPage } from './fixtures/market';
import { buildMarketItemDetail } from './fixtures/marketItems';
import { buildAgent } from './fixtures/users';
import { pressButton } from './userActions';

/** The flights of `buildOffer`. */
export const ITINERARY_TEXT = [
  '1 EK 002 Y 12MAR 5 LHRDXB HK2 1340 0040+1',
  '2 EK 001 Y 19MAR 5 DXBLHR HK2 0745 1140',
].join('\n');

export async function launchOfferEditor(
  overrides?: Partial<MarketItemDetail>,
  earlierOffers: AgencyOffer[] = [],
): Promise<TestApp> {
  const detail = buildMarketItemDetail(overrides);
  const app = await createTestApp({ user: buildAgent() });
  app.api.setResponse('GET /market/{id}', detail);
  app.api.setResponse('GET /offers', buildPage(earlierOffers));
  app.api.setResponse('POST /offers/preview', buildOffer());
  app.api.setResponse('POST /offers', buildOffer());
  await app.launch('OfferEditor', { marketItemId: detail.item.id });
  await screen.findByLabelText('LHR to DXB');
  return app;
}

export async function pasteItinerary(text: string): Promise<void> {
  await pressButton('Paste itinerary');
  fireEvent.changeText(await screen.findByLabelText('Itinerary text'), text);
}

/** Fills every required field of a flights-only offer. `prices` maps a field's label to its text. */
export async function fillOffer(
  prices: Record<string, string> = { 'Total for 2, taxes included': '1,236' },
): Promise<void> {
  await pasteItinerary(ITINERARY_TEXT);
  await pressButton('Use 2 flights');
  fireEvent.press(screen.getByRole('radio', { name: '30 kg' }));
  const textsByLabel = {
    ...prices,
    'Cabin bag': '7 kg',
    'Change conditions': 'One free change.',
    'Cancellation conditions': 'No refund.',
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Presses Submit and returns the body that the server received. */
export async function submitOffer(app: TestApp): Promise<SubmitOfferInput> {
  await pressButton('Submit offer');
  await screen.findByText('Offer sent');
  return app.api.getCalls('POST /offers').at(-1)!.body;
}
