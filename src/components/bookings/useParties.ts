import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../store/hooks';
import type { BookingSummary } from '../../types/api.generated';

export type PartyRole = 'traveller' | 'agent';

/** The signed-in user's side of their bookings. */
export function usePartyRole(): PartyRole {
  return useCurrentUser().role === 'agent' ? 'agent' : 'traveller';
}

/** The other party's name, or a placeholder if their account was deleted. */
export function useOtherPartyName(booking: BookingSummary): string {
  const { t } = useTranslation('bookings');
  return usePartyRole() === 'agent'
    ? booking.travellerName || t('deletedTraveller')
    : booking.agencyName || t('deletedAgency');
}
