import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import type { Notification } from '../../types/api.generated';
import type { TargetRoute } from './targetRoute';

/** The id of the request, offer or booking that `route` shows live, if any. */
export function getShownResourceId(route: Route<string>): string | undefined {
  const { name, params } = route as TargetRoute;
  switch (name) {
    case 'RequestDetail':
      return params.requestId;
    case 'OfferDetail':
    case 'AgencyOffer':
      return params.offerId;
    case 'Booking':
      return params.bookingId;
    default:
      return undefined;
  }
}

/** Whether `route` already shows the change that `notification` reports. */
export function isShownByRoute(
  { requestId, offerId, bookingId }: Notification,
  route: Route<string>,
): boolean {
  if (route.name === 'Notifications') {
    return true;
  }
  const resourceIds = [requestId, offerId, bookingId].filter(Boolean);
  if (resourceIds.length > 0) {
    return resourceIds.includes(getShownResourceId(route));
  }
  // A review decision shows in Market, which is an agent's first tab.
  return (
    route.name === 'Tabs' &&
    (getFocusedRouteNameFromRoute(route) ?? 'Market') === 'Market'
  );
}
