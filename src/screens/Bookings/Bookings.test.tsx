import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildBooking } from '../../../dev/testing/fixtures/bookings';
import { buildPage } from '../../../dev/testing/fixtures/market';
import { buildAgent } from '../../../dev/testing/fixtures/users';
import type { BookingSummary, User } from '../../types/api.generated';

async function openBookings(bookings: BookingSummary[], user?: User) {
  const app = await createTestApp({ user });
  app.api.setResponse('GET /bookings', buildPage(bookings));
  await app.launch('Tabs', { screen: 'Bookings' });
  return app;
}

describe('Bookings', () => {
  it('shows an empty state without bookings', async () => {
    await openBookings([]);

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  });

  it("shows a traveller each booking's status, agency and next action", async () => {
    await openBookings([buildBooking({ nextStep: 'pay' })]);

    expect(
      await screen.findByRole('button', { name: 'Dubai' }),
    ).toHaveTextContent(/Payment due.*Marsa Voyages.*Next: pay the agency/);
  });

  it("shows an agent each booking's status, traveller and next action", async () => {
    await openBookings(
      [buildBooking({ status: 'paid', nextStep: 'issue_tickets' })],
      buildAgent(),
    );

    expect(
      await screen.findByRole('button', { name: 'Dubai' }),
    ).toHaveTextContent(/Paid.*Layla Haddad.*Next: issue the tickets/);
  });

  it('updates the unread count when a message arrives', async () => {
    const app = await openBookings([buildBooking()]);
    await screen.findByText('Dubai');

    app.api.setResponse(
      'GET /bookings',
      buildPage([buildBooking({ unreadMessageCount: 2 })]),
    );
    app.sockets.replayEvent({
      type: 'chat.message',
      room: 'user:traveller-1',
      resourceId: 'booking-1',
    });

    expect(await screen.findByText('2 new messages')).toBeOnTheScreen();
  });
});
