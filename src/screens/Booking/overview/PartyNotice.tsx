import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { Notice } from '../../../components/ui';
import type { Booking } from '../../../types/api.generated';

/** Reports a deleted party or a suspended agency. */
export function PartyNotice({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();

  // A deleted agent's agency also has the suspended status, so deletion is checked first.
  if (!booking.agencyName || !booking.travellerName) {
    return (
      <Notice
        icon="account-off-outline"
        title={t(`deleted.${role}`)}
        message={t('deleted.message')}
      />
    );
  }
  if (booking.agencyStatus === 'suspended') {
    const isUnpaid = booking.status === 'awaiting_payment';
    return (
      <Notice
        tone="danger"
        title={t(`suspended.${role}.title`)}
        message={t(`suspended.${role}.${isUnpaid ? 'unpaid' : 'message'}`)}
      />
    );
  }
  return null;
}
