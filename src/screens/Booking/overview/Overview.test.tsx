import { fireEvent, screen } from '@testing-library/react-native';
import { createBookingApp } from '../../../../dev/testing/createBookingApp';
import { waitForCalls } from '../../../../dev/testing/recordings';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  buildBooking,
  buildTimelineEntry,
} from '../../../../dev/testing/fixtures/bookings';
import { buildTripRequest } from '../../../../dev/testing/fixtures/market';
import { buildAgent } from '../../../../dev/testing/fixtures/users';
import type { Booking, User } from '../../../types/api.generated';

const STATUS_ROUTE = 'PATCH /bookings/{id}/status';
const INSTRUCTIONS_ROUTE = 'PUT /bookings/{id}/payment-instructions';

async function openOverview(overrides?: Partial<Booking>, user?: User) {
  const app = await createBookingApp(overrides, user);
  await app.openSection('overview');
  return app;
}

describe("a traveller's overview", () => {
  it('copies the payment instructions', async () => {
    const app = await openOverview({ paymentInstructions: 'IBAN GB00 1234' });

    await pressButton('Copy: Payment instructions');

    expect(await app.dependencies.clipboard.getText()).toBe('IBAN GB00 1234');
  });

  it('flags changed payment instructions', async () => {
    const app = await openOverview({ paymentInstructions: 'IBAN GB00 1234' });

    app.publishBooking({
      timeline: [buildTimelineEntry('payment_instructions_changed')],
    });

    expect(
      await screen.findByText('Payment instructions changed'),
    ).toBeOnTheScreen();
  });

  it('updates the status timeline on a booking event', async () => {
    const app = await openOverview();

    app.publishBooking({ status: 'paid' });

    expect(
      await screen.findByLabelText('Booking status: Paid'),
    ).toBeOnTheScreen();
  });

  it('lists the latest history entry first, with its actor', async () => {
    await openOverview({
      timeline: [buildTimelineEntry('selected'), buildTimelineEntry('paid')],
    });

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
      /Payment received.*Agency/,
    );
  });

  it('warns against paying a suspended agency', async () => {
    await openOverview({ agencyStatus: 'suspended', nextStep: 'none' });

    expect(screen.getByText(/Don’t pay for now/)).toBeOnTheScreen();
    expect(screen.queryByText('Pay Marsa Voyages')).not.toBeOnTheScreen();
  });

  it('reports a deleted agency as deleted, not as suspended', async () => {
    await openOverview({
      agencyName: '',
      agencyStatus: 'suspended',
      status: 'ticketed',
    });

    expect(
      screen.getByText('This agency has left SafarSouq'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/suspended/i)).not.toBeOnTheScreen();
  });

  it('opens the itinerary after an offline restart', async () => {
    const app = await openOverview();
    await app.terminate();
    app.api.dropResponses('GET /bookings/{id}');
    await app.setOnline(false);
    await app.openSection('overview');

    await pressButton('Flights, bags and conditions');

    expect(await screen.findByText(/EK 2/)).toBeOnTheScreen();
  });
});

describe('cancelling a booking', () => {
  it('requires a reason', async () => {
    await openOverview();

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel booking');

    expect(
      await screen.findByText('Fill this in to continue.'),
    ).toBeOnTheScreen();
  });

  it('sends the reason', async () => {
    const app = await openOverview();
    app.api.setResponse(STATUS_ROUTE, buildBooking({ status: 'cancelled' }));

    await pressButton('Cancel booking');
    await pressButton('My plans changed');
    await pressButton('Yes, cancel booking');

    const [call] = await waitForCalls(app, STATUS_ROUTE);
    expect(call?.body).toEqual({
      status: 'cancelled',
      reason: 'My plans changed',
    });
  });

  it('says who refunds a paid booking', async () => {
    await openOverview({
      status: 'paid',
      timeline: [buildTimelineEntry('paid')],
    });

    await pressButton('Cancel booking');

    expect(
      await screen.findByText(/refund is between you and the agency/),
    ).toBeOnTheScreen();
  });

  it('directs the traveller of a ticketed booking to the chat', async () => {
    await openOverview({
      status: 'ticketed',
      allowedActions: ['send_message'],
    });

    await pressButton('More');
    await pressButton(/Ask to change or cancel/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it("shows the other party's reason", async () => {
    await openOverview({
      status: 'cancelled',
      timeline: [buildTimelineEntry('cancelled', { reason: 'Fare sold out' })],
    });

    expect(screen.getByText('Fare sold out')).toBeOnTheScreen();
  });

  it("posts the booking's trip again", async () => {
    const app = await openOverview({
      status: 'cancelled',
      allowedActions: ['post_again'],
    });
    app.api.setResponse('GET /requests/{id}', buildTripRequest());

    await pressButton('Post again');

    expect(await waitForCalls(app, 'GET /requests/{id}')).toMatchObject([
      { id: 'request-1' },
    ]);
    expect(
      await screen.findByRole('heading', { name: 'New request' }),
    ).toBeOnTheScreen();
  });
});

describe("an agent's overview", () => {
  async function writeInstructions(text: string) {
    const app = await openOverview(
      { allowedActions: ['edit_payment_instructions'] },
      buildAgent(),
    );
    await pressButton('Write payment instructions');
    fireEvent.changeText(await screen.findByLabelText('How to pay'), text);
    return app;
  }

  it('sends the payment instructions', async () => {
    const app = await writeInstructions('Pay by card');
    app.api.setResponse(INSTRUCTIONS_ROUTE, buildBooking());

    await pressButton('Send to traveller');

    const [call] = await waitForCalls(app, INSTRUCTIONS_ROUTE);
    expect(call?.body).toEqual({ paymentInstructions: 'Pay by card' });
  });

  it('keeps unsent payment instructions across a restart', async () => {
    const app = await writeInstructions('Pay by card');

    await app.terminate();
    await app.openSection('overview');
    await pressButton('Write payment instructions');

    expect(await screen.findByLabelText('How to pay')).toHaveDisplayValue(
      'Pay by card',
    );
  });

  it.each([
    ['mark_paid', 'Payment received', 'Mark as paid', 'Paid'],
    ['mark_ticketed', 'Tickets issued', 'Mark as ticketed', 'Ticketed'],
  ] as const)(
    'advances the status with %s',
    async (action, label, confirmLabel, expected) => {
      const app = await openOverview(
        { allowedActions: [action] },
        buildAgent(),
      );
      app.api.setResponse(STATUS_ROUTE, ({ body }) =>
        buildBooking({ status: body.status }),
      );
      app.api.withholdResponses('GET /bookings/{id}');

      await pressButton(label);
      await pressButton(confirmLabel);

      expect(
        await screen.findByLabelText(`Booking status: ${expected}`),
      ).toBeOnTheScreen();
    },
  );

  it('explains a refused transition', async () => {
    const app = await openOverview(
      { allowedActions: ['mark_paid'] },
      buildAgent(),
    );
    app.api.setProblem(STATUS_ROUTE, {
      status: 409,
      code: 'invalid_transition',
    });

    await pressButton('Payment received');
    await pressButton('Mark as paid');

    expect(await screen.findByText(/The status has changed/)).toBeOnTheScreen();
  });

  it('warns before ticketing without an attached ticket', async () => {
    await openOverview(
      { status: 'paid', allowedActions: ['mark_ticketed'] },
      buildAgent(),
    );

    await pressButton('Tickets issued');

    expect(
      await screen.findByText(/haven’t attached a ticket/),
    ).toBeOnTheScreen();
  });
});
