import { StackActions, type StackActionType } from '@react-navigation/native';
import type {
  Notification,
  NotificationType,
  Role,
} from '../../types/api.generated';
import type { StackRoutes } from '../routes';

/** The screen that a notification or a link opens. */
export type TargetRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

const APP_LINK = /^safarsouq:\/\/(\w+)\/([\w-]+)$/;
const MARKET_ROUTE: TargetRoute = {
  name: 'Tabs',
  params: { screen: 'Market' },
};

const BOOKING_SECTIONS: Partial<
  Record<NotificationType, StackRoutes['Booking']['section']>
> = {
  message: 'chat',
  passports_corrected: 'travellers',
  attachment_added: 'tickets',
  booking_ticketed: 'tickets',
};

export function getNotificationRoute({
  type,
  requestId,
  offerId,
  bookingId,
}: Notification): TargetRoute {
  if (bookingId) {
    return {
      name: 'Booking',
      params: { bookingId, section: BOOKING_SECTIONS[type] },
    };
  }
  if (requestId) {
    // A new offer is shown beside the others; a revision's changes are on the offer itself.
    return type === 'offer_revised' && offerId
      ? { name: 'OfferDetail', params: { requestId, offerId } }
      : { name: 'RequestDetail', params: { requestId } };
  }
  return offerId ? { name: 'AgencyOffer', params: { offerId } } : MARKET_ROUTE;
}

/** Returns `null` for a URL that is malformed or has no screen for `role`. */
export function parseAppLink(url: string, role: Role): TargetRoute | null {
  const [, target, id = ''] = url.match(APP_LINK) ?? [];
  switch (target) {
    case 'requests':
      return role === 'traveller'
        ? { name: 'RequestDetail', params: { requestId: id } }
        : null;
    case 'offers':
      return role === 'agent'
        ? { name: 'AgencyOffer', params: { offerId: id } }
        : null;
    case 'agencies':
      return role === 'agent' ? MARKET_ROUTE : null;
    case 'bookings':
      return { name: 'Booking', params: { bookingId: id } };
    case 'chats':
      return { name: 'Booking', params: { bookingId: id, section: 'chat' } };
    default:
      return null;
  }
}

/** Pushing keeps the current screen, even if it has the same name and other parameters. */
export function createOpenAction({
  name,
  params,
}: TargetRoute): StackActionType {
  return name === 'Tabs'
    ? StackActions.popTo(name, params)
    : StackActions.push(name, params);
}
