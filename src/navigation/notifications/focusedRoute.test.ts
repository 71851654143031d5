import type { Notification } from '../../types/api.generated';
import { isShownByRoute } from './focusedRoute';

const MESSAGE = { type: 'message', bookingId: '1' } as Notification;
const DECISION = { type: 'agency_verified' } as Notification;

describe('isShownByRoute', () => {
  it.each([
    [true, 'a message in its booking', MESSAGE, 'Booking', { bookingId: '1' }],
    [
      false,
      'a message in another booking',
      MESSAGE,
      'Booking',
      { bookingId: '2' },
    ],
    [true, 'a message in the list', MESSAGE, 'Notifications', undefined],
    [false, 'a message in the tabs', MESSAGE, 'Tabs', undefined],
    [true, 'a decision in Market', DECISION, 'Tabs', undefined],
    [false, 'a decision in Account', DECISION, 'Tabs', { screen: 'Account' }],
  ])('is %s for %s', (expected, _case, notification, name, params) => {
    expect(isShownByRoute(notification, { key: name, name, params })).toBe(
      expected,
    );
  });
});
