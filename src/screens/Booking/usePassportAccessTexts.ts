import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../components/bookings';
import { useFormatters } from '../../libs/format';
import type { Booking } from '../../types/api.generated';
import { isAwaitingTickets } from './timeline';

interface PassportAccessTexts {
  sharing: string;
  removal: string;
  removalDetail?: string;
}

export function usePassportAccessTexts(booking: Booking): PassportAccessTexts {
  const { t } = useTranslation('passports');
  const { formatDate } = useFormatters();
  const role = usePartyRole();
  const { count, removesAt, removedAt } = booking.passportAccess;

  if (removedAt) {
    return {
      sharing: t('access.removed'),
      removal: t('access.removedAt', { date: formatDate(removedAt) }),
    };
  }
  const sharing = t(`access.shared.${role}`, { count });
  const date = formatDate(removesAt);
  // Until ticketing or cancellation replaces it, `removesAt` follows the last flight.
  return isAwaitingTickets(booking)
    ? {
        sharing,
        removal: t('access.removesAfterTicketing'),
        removalDetail: t('access.removesWithoutTicketing', { date }),
      }
    : { sharing, removal: t('access.removesAt', { date }) };
}
