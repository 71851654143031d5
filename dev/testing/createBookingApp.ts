import { screen } from '@testing-library/react-native';
import type { StackRoutes } from '../../src/navigation/routes';
import type { Booking, Message, User } from '../../src/types/api.generated';
import { createTestApp, type TestApp } from './createTestApp';
import { buildBooking, buildPassportRecord } from './fixtures/bookings';
import { buildPage } from './fixtures/market';

const EVENT_TARGET = { room: 'booking:booking-1', resourceId: 'booking-1' };

export interface BookingApp extends TestApp {
  openSection(section: StackRoutes['Booking']['section']): Promise<void>;
  /** Changes the served booking and publishes `booking.status`. */
  publishBooking(changes: Partial<Booking>): void;
  /** Serves `messages`, newest first, and publishes `chat.message`. */
  publishMessages(messages: Message[]): void;
}

/** Creates an app whose server holds `booking-1`, with one passport and no messages. */
export async function createBookingApp(
  overrides?: Partial<Booking>,
  user?: User,
): Promise<BookingApp> {
  const app = await createTestApp({ user });
  const { api, sockets } = app;
  api.setResponse('GET /bookings/{id}', buildBooking(overrides));
  api.setResponse('GET /bookings/{id}/passport', {
    items: [buildPassportRecord()],
  });
  api.setResponse('GET /bookings/{id}/messages', buildPage([]));
  api.setResponse('POST /bookings/{id}/messages/read', undefined);

  return {
    ...app,
    async openSection(section) {
      await app.launch('Booking', { bookingId: 'booking-1', section });
      await screen.findByText('Dubai booking');
    },
    publishBooking(changes) {
      api.setResponse(
        'GET /bookings/{id}',
        buildBooking({ ...overrides, ...changes }),
      );
      sockets.replayEvent({ type: 'booking.status', ...EVENT_TARGET });
    },
    publishMessages(messages) {
      api.setResponse('GET /bookings/{id}/messages', buildPage(messages));
      sockets.replayEvent({ type: 'chat.message', ...EVENT_TARGET });
    },
  };
}
