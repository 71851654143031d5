import { fireEvent, screen } from '@testing-library/react-native';
import {
  cedarOffer,
  createAppWithOffers,
} from '../../../dev/testing/createAppWithOffers';
import {
  recordStorageWrites,
  waitForCalls,
} from '../../../dev/testing/recordings';
import { pressButton } from '../../../dev/testing/userActions';
import {
  buildBooking,
  buildPassport,
} from '../../../dev/testing/fixtures/bookings';
import {
  buildOffer,
  buildTripRequest,
} from '../../../dev/testing/fixtures/market';
import { DATE_PICKER_LABEL } from '../../../dev/testing/InMemoryDatePicker';
import { mockAndroidBack } from '../../../dev/testing/mockAndroidBack';
import type { Offer, TripRequest } from '../../types/api.generated';

const SELECT_ROUTE = 'POST /offers/{id}/select';
const REVISED_OFFER = buildOffer({
  version: 2,
  totalPrice: '1290.00',
  changes: ['price', 'baggage'],
});

async function openForm(
  request?: Partial<TripRequest>,
  offer?: Partial<Offer>,
) {
  const app = await createAppWithOffers([buildOffer(offer)], {
    adults: 1,
    ...request,
  });
  app.api.setResponse('GET /bookings/{id}', buildBooking());
  app.api.setResponse(SELECT_ROUTE, buildBooking());
  const getStorageWrites = recordStorageWrites(app);
  await app.launch('SelectOffer', {
    requestId: 'request-1',
    offerId: 'offer-1',
  });
  return { ...app, getStorageWrites };
}

async function pickDate(label: string, date: string) {
  await pressButton(label);
  fireEvent.changeText(
    screen.getByLabelText(DATE_PICKER_LABEL),
    `${date}T12:00`,
  );
}

async function submitPassport() {
  fireEvent.changeText(await screen.findByLabelText('Given names'), 'LAYLA');
  fireEvent.changeText(screen.getByLabelText('Family name'), 'HADDAD');
  fireEvent.changeText(screen.getByLabelText('Passport number'), 'ab 1234567');
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }));
  await pickDate('Date of birth', '1990-04-18');
  await pickDate('Expiry date', '2034-05-20');
  await pressButton('Nationality');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'United Kingdom');
  await pressButton('United Kingdom, GB');
  await pressButton('Next');
  await screen.findByText('Step 2.');
}

async function openConfirmation() {
  const app = await openForm();
  await submitPassport();
  return app;
}

describe('the passport form', () => {
  it('marks each missing field when Next is pressed', async () => {
    await openForm();

    await pressButton('Next');

    expect(
      await screen.findAllByText('Fill this in to continue.'),
    ).toHaveLength(7);
  });

  it('asks for the Latin spelling when a name field loses focus', async () => {
    await openForm();
    const input = await screen.findByLabelText('Given names');

    fireEvent.changeText(input, 'ليلى');
    fireEvent(input, 'blur');

    expect(await screen.findByText(/Use the Latin spelling/)).toBeOnTheScreen();
  });

  it('warns of an expiry under six months after the last flight', async () => {
    await openForm();

    await pickDate('Expiry date', '2027-06-01');

    expect(await screen.findByText(/less than six months/)).toBeOnTheScreen();
  });

  it("starts the next traveller with the first one's nationality", async () => {
    await openForm({ children: 1 });

    await submitPassport();

    expect(
      screen.getByRole('button', { name: 'Nationality: United Kingdom' }),
    ).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it('names the one agency that will see the details', async () => {
    await openConfirmation();

    expect(
      screen.getByText('Only Marsa Voyages will see your passports'),
    ).toBeOnTheScreen();
  });

  it("sends the normalized passports with the offer's version", async () => {
    const app = await openConfirmation();

    await pressButton('Confirm and share');

    const [call] = await waitForCalls(app, SELECT_ROUTE);
    expect(call?.body).toEqual({
      expectedVersion: 1,
      passports: [buildPassport()],
    });
  });

  it('goes back to the passport on Android back', async () => {
    const pressAndroidBack = mockAndroidBack();
    await openConfirmation();

    pressAndroidBack();

    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('LAYLA');
  });

  it('closes without going back through the passports', async () => {
    await openConfirmation();

    await pressButton('Close');

    expect(
      await screen.findByRole('heading', { name: 'Requests' }),
    ).toBeOnTheScreen();
  });

  it('writes no passport number to storage', async () => {
    const app = await openConfirmation();

    await pressButton('Confirm and share');
    await screen.findByText('Dubai booking');
    await app.terminate();

    expect(app.getStorageWrites()).toContain('K7M4QX2B');
    expect(app.getStorageWrites()).not.toContain('1234567');
  });

  it('is disabled while offline', async () => {
    const app = await openConfirmation();

    await app.setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Confirm and share' }),
    ).toBeDisabled();
  });

  it('reuses the idempotency key after a lost response', async () => {
    const app = await openConfirmation();
    app.api.dropResponses(SELECT_ROUTE);
    await pressButton('Confirm and share');
    await screen.findByText(/can’t reach SafarSouq/);

    await pressButton('Confirm and share');

    const calls = await waitForCalls(app, SELECT_ROUTE, 2);
    const keys = calls.map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('opens the booking that a call with a lost response created', async () => {
    const app = await openConfirmation();
    app.api.dropResponses(SELECT_ROUTE);
    app.api.setResponse(
      'GET /requests/{id}',
      buildTripRequest({
        adults: 1,
        status: 'selected',
        bookingId: 'booking-1',
      }),
    );
    app.setOffers([buildOffer({ status: 'selected', allowedActions: [] })]);

    await pressButton('Confirm and share');

    expect(await screen.findByText('Dubai booking')).toBeOnTheScreen();
  });

  it("returns to the passport that has a server's field error", async () => {
    const app = await openConfirmation();
    app.api.setProblem(SELECT_ROUTE, {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'passports.0.nationality', code: 'unknown_country' }],
    });

    await pressButton('Confirm and share');

    expect(
      await screen.findByHintText('Choose a country from the list.'),
    ).toHaveAccessibleName(/^Nationality/);
  });
});

describe('an offer that changes during selection', () => {
  it('explains what changed when the server refuses the version', async () => {
    const app = await openConfirmation();
    app.api.setProblem(SELECT_ROUTE, { status: 409, code: 'offer_changed' });
    app.setOffers([REVISED_OFFER]);

    await pressButton('Confirm and share');

    expect(
      await screen.findByText(/now £1,290, not £1,236.*price, baggage/),
    ).toBeOnTheScreen();
  });

  it('sends the kept passports with the version that the traveller accepts', async () => {
    const app = await openConfirmation();
    app.publishOffers([REVISED_OFFER]);

    await pressButton('Accept the new terms');
    await pressButton('Confirm and share');

    const [call] = await waitForCalls(app, SELECT_ROUTE);
    expect(call?.body).toEqual({
      expectedVersion: 2,
      passports: [buildPassport()],
    });
  });

  it('keeps the passports for another offer after a withdrawal', async () => {
    const app = await openConfirmation();
    app.publishOffers([
      cedarOffer,
      buildOffer({ status: 'withdrawn', allowedActions: [] }),
    ]);

    await pressButton('See other offers');
    await pressButton('Cedar Travel');
    await pressButton('Select this offer');

    expect(await screen.findByText('LAYLA HADDAD')).toBeOnTheScreen();
  });

  it.each<[string, Partial<TripRequest>, Partial<Offer>]>([
    ['This offer was withdrawn', {}, { status: 'withdrawn' }],
    ['This offer has expired', {}, { isExpired: true }],
    [
      'The time to choose has passed',
      { status: 'expired' },
      { status: 'lost' },
    ],
    ['You have already chosen', { status: 'selected' }, { status: 'lost' }],
  ])('explains "%s"', async (expected, request, offer) => {
    await openForm(request, { ...offer, allowedActions: [] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
