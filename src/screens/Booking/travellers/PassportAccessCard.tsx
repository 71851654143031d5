import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { Card, InfoRow } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import type { Booking } from '../../../types/api.generated';
import { usePassportAccessTexts } from '../usePassportAccessTexts';

export function PassportAccessCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('passports');
  const { formatInstant } = useFormatters();
  const role = usePartyRole();
  const { sharing, removal, removalDetail } = usePassportAccessTexts(booking);
  const { lastOpenedAt } = booking.passportAccess;
  const lastOpened = lastOpenedAt
    ? t('access.lastOpened', { time: formatInstant(lastOpenedAt) })
    : t('access.notOpened');

  return (
    <Card>
      <InfoRow
        icon="shield-lock-outline"
        tone="info"
        title={sharing}
        description={
          role === 'agent' ? t('access.opensAreRecorded') : lastOpened
        }
      />
      <InfoRow
        icon="delete-clock-outline"
        title={removal}
        description={removalDetail}
      />
    </Card>
  );
}
