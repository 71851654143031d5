import { screen } from '@testing-library/react-native';
import { advanceServerClock } from '../../../dev/testing/advanceServerClock';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { buildOffer, buildTrip } from '../../../dev/testing/fixtures/market';
import {
  buildAgencyOffer,
  buildMarketItem,
  buildMarketItemDetail,
  buildPoolItem,
} from '../../../dev/testing/fixtures/marketItems';
import {
  fillOffer,
  launchOfferEditor,
  submitOffer,
} from '../../../dev/testing/offerEditor';
import { waitForCall, waitForCalls } from '../../../dev/testing/recordings';
import { pressButton } from '../../../dev/testing/userActions';
import errors from '../../libs/i18n/en/errors.json';
import type { Offer } from '../../types/api.generated';

describe('OfferEditor for a private request', () => {
  it("shows the traveller's given name and note", async () => {
    await launchOfferEditor({ givenName: 'Layla', note: 'Around £1,200' });

    expect(screen.getByText(/Request from .Layla/)).toBeOnTheScreen();
    expect(screen.getByText(/Around £1,200/)).toBeOnTheScreen();
  });

  it('submits the entered terms, valid for 3 days after the window', async () => {
    const app = await launchOfferEditor();
    await fillOffer();

    expect(await submitOffer(app)).toEqual({
      requestId: 'request-1',
      currency: 'GBP',
      totalPrice: '1236.00',
      segments: [
        expect.objectContaining({
          leg: 'outbound',
          departAt: '2027-03-12T13:40',
        }),
        expect.objectContaining({
          leg: 'return',
          departAt: '2027-03-19T07:45',
        }),
      ],
      checkedBagKg: 30,
      cabinBag: '7 kg',
      inclusions: [],
      exclusions: [],
      refundable: false,
      changeTerms: 'One free change.',
      cancellationTerms: 'No refund.',
      validUntil: '2027-01-14T12:00:00.000Z',
    });
  });

  it('does not send an empty offer', async () => {
    const app = await launchOfferEditor();

    await pressButton('Submit offer');

    expect(
      await screen.findByText('Add the outbound flight.'),
    ).toBeOnTheScreen();
    expect(app.api.getCalls('POST /offers')).toEqual([]);
  });

  it.each([
    [
      { field: 'totalPrice', code: 'too_large', limit: 999 },
      'Enter 999 or less.',
    ],
    [
      { field: 'segments.1.departAt', code: 'segments_out_of_order' },
      /before the previous one lands/,
    ],
    [
      { field: 'currency', code: 'unknown_currency' },
      errors.field.unknown_currency,
    ],
    [{ field: 'validUntil', code: 'validity_too_short' }, /at least 24 hours/],
  ] as const)(
    "shows the server's field error %j",
    async (fieldError, expected) => {
      const app = await launchOfferEditor();
      app.api.setProblem('POST /offers', {
        status: 400,
        code: 'invalid_input',
        errors: [fieldError],
      });
      await fillOffer();

      await pressButton('Submit offer');

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it('says that the window closed when the server refuses the offer', async () => {
    const app = await launchOfferEditor();
    app.api.setProblem('POST /offers', { status: 409, code: 'window_closed' });
    await fillOffer();

    await pressButton('Submit offer');

    expect(await screen.findByText(/Window closed/)).toBeOnTheScreen();
  });

  it('repeats the idempotency key after a lost response', async () => {
    const app = await launchOfferEditor();
    app.api.dropResponses('POST /offers');
    await fillOffer();
    await pressButton('Submit offer');
    await screen.findByText(/can’t reach SafarSouq/);
    app.api.setResponse('POST /offers', buildOffer());

    await submitOffer(app);

    const keys = app.api
      .getCalls('POST /offers')
      .map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('does not revise the offer that a call with a lost response created', async () => {
    const app = await launchOfferEditor();
    await fillOffer();
    const { item, offer: liveOffer } = buildAgencyOffer();
    app.api.dropResponses('POST /offers');
    await pressButton('Submit offer');
    app.api.setResponse(
      'GET /market/{id}',
      buildMarketItemDetail({ item, liveOffer }),
    );

    await pressButton('Revise offer');

    const calls = await waitForCalls(app, 'POST /offers', 2);
    const keys = calls.map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('replaces the form when the window ends', async () => {
    const item = buildMarketItem();
    const app = await launchOfferEditor({ item });

    app.api.setResponse(
      'GET /market/{id}',
      buildMarketItemDetail({ item: { ...item, allowedActions: [] } }),
    );
    advanceServerClock(app, 'agent-1', '2027-01-11T12:01:00Z');

    expect(
      await screen.findByRole('heading', { name: 'Window closed' }),
    ).toBeOnTheScreen();
  });

  it('leaves the next screen open when the response arrives after the editor has closed', async () => {
    const app = await launchOfferEditor();
    const response = createDeferred<Offer>();
    app.api.setResponse('POST /offers', () => response.promise);
    await fillOffer();
    await pressButton('Submit offer');
    await waitForCall(app, 'POST /offers');
    await pressButton('Close');
    await pressButton(/^Notifications/);

    response.resolve(buildOffer());
    await screen.findByText('Offer sent');

    expect(
      screen.getByRole('heading', { name: 'Notifications' }),
    ).toBeOnTheScreen();
  });

  it('disables Submit while offline', async () => {
    const app = await launchOfferEditor();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit offer' })).toBeDisabled();
  });

  it.each([
    ['Window closed', '2027-01-09T11:00:00Z'],
    ['No longer on the market', '2027-01-11T12:00:00Z'],
  ])('shows "%s" instead of the form', async (name, windowEndsAt) => {
    await launchOfferEditor({
      item: buildMarketItem({ allowedActions: [], windowEndsAt }),
    });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit offer' })).toBeNull();
  });
});

describe('OfferEditor draft', () => {
  async function restartWithDraft() {
    const app = await launchOfferEditor();
    await fillOffer();
    await app.terminate();
    await app.launch('OfferEditor', { marketItemId: 'request-1' });
    return app;
  }

  it('survives a restart', async () => {
    const app = await restartWithDraft();

    expect(await submitOffer(app)).toMatchObject({ totalPrice: '1236.00' });
  });

  it('can be discarded', async () => {
    await restartWithDraft();

    await pressButton('Discard draft');

    expect(screen.getByLabelText('Cabin bag')).toHaveDisplayValue('');
  });

  it('is discarded once the offer is sent', async () => {
    const app = await restartWithDraft();
    await submitOffer(app);

    await app.terminate();
    await app.launch('OfferEditor', { marketItemId: 'request-1' });

    expect(await screen.findByLabelText('Cabin bag')).toHaveDisplayValue('');
  });
});

describe('OfferEditor for a pool', () => {
  const members = [
    { trip: buildTrip() },
    { trip: buildTrip({ departDate: '2027-03-14', infants: 1 }) },
  ];

  it("lists each member's dates and party", async () => {
    await launchOfferEditor({ item: buildPoolItem(), members });

    expect(
      screen.getByText('14–19 Mar · 2 adults, 1 infant'),
    ).toBeOnTheScreen();
  });

  it('submits per-person and infant prices', async () => {
    const app = await launchOfferEditor({ item: buildPoolItem(), members });
    await fillOffer({
      'Per person, taxes included': '618',
      'Per infant, taxes included': '0',
    });

    expect(await submitOffer(app)).toMatchObject({
      poolId: 'pool-1',
      perPersonPrice: '618.00',
      infantPrice: '0.00',
    });
  });

  it('opens the form when a second member joins', async () => {
    const item = {
      ...buildPoolItem({ missingMemberCount: 1 }),
      allowedActions: [],
    };
    const app = await launchOfferEditor({ item, members: members.slice(0, 1) });
    await screen.findByText('Waiting for one more traveller');

    app.api.setResponse(
      'GET /market/{id}',
      buildMarketItemDetail({ item: buildPoolItem(), members }),
    );
    app.sockets.replayEvent({
      type: 'pool.updated',
      room: 'market',
      resourceId: 'pool-1',
    });

    expect(
      await screen.findByRole('button', { name: 'Submit offer' }),
    ).toBeOnTheScreen();
  });
});
