import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { Text } from '../../../components/ui';
import type { Booking } from '../../../types/api.generated';
import { findLastEntry, getActorKey, hasEntry } from '../timeline';
import { UserText } from '../UserText';
import { StatusCard, StatusCardPanel } from './StatusCard';

export function CancellationCard({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const cancellation = findLastEntry(booking, 'cancelled');

  if (!cancellation) {
    return null;
  }
  return (
    <StatusCard
      tone="danger"
      title={t(`cancelled.title.${getActorKey(cancellation, role)}`)}
      price={booking.totalPrice}
    >
      {cancellation.reason ? (
        <StatusCardPanel>
          <Text variant="footnote" color="textMuted">
            {t('cancel.reason')}
          </Text>
          <UserText text={cancellation.reason} />
        </StatusCardPanel>
      ) : null}
      <Text variant="subhead">
        {hasEntry(booking, 'paid')
          ? t(`refund.${role}`)
          : t(`cancelled.unpaid.${role}`)}
      </Text>
    </StatusCard>
  );
}
