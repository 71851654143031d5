import type { Notification } from '../../types/api.generated';
import { getNotificationRoute, parseAppLink } from './targetRoute';

describe('getNotificationRoute', () => {
  it.each([
    [
      'offer_created',
      'RequestDetail',
      { requestId: '1', offerId: '2' },
      { requestId: '1' },
    ],
    [
      'offer_revised',
      'OfferDetail',
      { requestId: '1', offerId: '2' },
      { requestId: '1', offerId: '2' },
    ],
    ['offer_lost', 'AgencyOffer', { offerId: '2' }, { offerId: '2' }],
    [
      'offer_selected',
      'Booking',
      { offerId: '2', bookingId: '3' },
      { bookingId: '3' },
    ],
    [
      'message',
      'Booking',
      { bookingId: '3' },
      { bookingId: '3', section: 'chat' },
    ],
    ['agency_verified', 'Tabs', {}, { screen: 'Market' }],
  ])('opens %s in %s', (type, name, resourceIds, params) => {
    const actual = getNotificationRoute({
      type,
      ...resourceIds,
    } as Notification);

    expect(actual).toEqual({ name, params });
  });
});

describe('parseAppLink', () => {
  it.each([
    ['requests/1', 'traveller', 'RequestDetail', { requestId: '1' }],
    ['bookings/1', 'traveller', 'Booking', { bookingId: '1' }],
    ['chats/1', 'agent', 'Booking', { bookingId: '1', section: 'chat' }],
    ['offers/1', 'agent', 'AgencyOffer', { offerId: '1' }],
    ['agencies/1', 'agent', 'Tabs', { screen: 'Market' }],
  ] as const)('opens %s for the role %s in %s', (path, role, name, params) => {
    expect(parseAppLink(`safarsouq://${path}`, role)).toEqual({ name, params });
  });

  it("ignores a link to another role's screen", () => {
    expect(parseAppLink('safarsouq://requests/1', 'agent')).toBeNull();
  });

  it.each([
    'safarsouq://requests/',
    'safarsouq://requests/../me',
    'safarsouq://settings/1',
    'com.safarsouq.app:/oauth2redirect',
  ])('ignores the URL %s', url => {
    expect(parseAppLink(url, 'traveller')).toBeNull();
  });
});
