import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAgencyOffer,
  buildMarketItemDetail,
} from '../../../dev/testing/fixtures/marketItems';
import { launchOfferEditor } from '../../../dev/testing/offerEditor';
import { pressButton } from '../../../dev/testing/userActions';

const { item, offer: liveOffer } = buildAgencyOffer();

describe('OfferEditor with a live offer', () => {
  it('sends false, zero and an emptied list', async () => {
    const app = await launchOfferEditor({ item, liveOffer });
    app.api.setResponse('PUT /offers/{id}', liveOffer);
    fireEvent.press(screen.getByRole('switch', { name: 'Refundable' }));
    fireEvent.press(screen.getByRole('radio', { name: 'None' }));
    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Not included: Visa' }),
    );

    await pressButton('Revise offer');

    await screen.findByText('Offer revised');
    expect(app.api.getCalls('PUT /offers/{id}')[0]?.body).toMatchObject({
      expectedVersion: 1,
      refundable: false,
      checkedBagKg: 0,
      exclusions: [],
    });
  });

  it('replaces a newer version only after saying so', async () => {
    const app = await launchOfferEditor({ item, liveOffer });
    app.api.setProblem('PUT /offers/{id}', {
      status: 409,
      code: 'offer_changed',
    });
    app.api.setResponse(
      'GET /market/{id}',
      buildMarketItemDetail({
        item,
        liveOffer: { ...liveOffer, version: 2 },
        note: 'Refetched',
      }),
    );
    app.sockets.replayEvent({
      type: 'offer.updated',
      room: 'user:agent-1',
      resourceId: liveOffer.id,
    });
    await screen.findByText(/Refetched/);

    await pressButton('Revise offer');
    await screen.findByText(/A newer version/);
    app.api.setResponse('PUT /offers/{id}', liveOffer);
    await pressButton('Revise offer');

    await screen.findByText('Offer revised');
    const versions = app.api
      .getCalls('PUT /offers/{id}')
      .map(call => call.body.expectedVersion);
    expect(versions).toEqual([1, 2]);
  });

  it('withdraws the offer after a confirmation', async () => {
    const app = await launchOfferEditor({ item, liveOffer });
    app.api.setResponse('POST /offers/{id}/withdraw', liveOffer);

    await pressButton('Withdraw offer');
    await pressButton('Withdraw');

    await screen.findByText('Offer withdrawn');
    expect(app.api.getCalls('POST /offers/{id}/withdraw')).toMatchObject([
      { id: liveOffer.id },
    ]);
  });
});
