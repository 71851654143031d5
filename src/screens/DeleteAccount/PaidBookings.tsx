import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, InfoRow, Notice, SectionTitle } from '../../components/ui';
import { isolateText, useFormatters } from '../../libs/format';
import { useCurrentUser } from '../../store/hooks';
import type { BookingSummary } from '../../types/api.generated';

interface PaidBookingsProps {
  bookings: BookingSummary[];
  onOpen: (bookingId: string) => void;
}

export function PaidBookings({
  bookings,
  onOpen,
}: PaidBookingsProps): ReactElement | null {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { formatCity, formatDateRange, formatPrice, joinFacts } =
    useFormatters();
  const isAgent = useCurrentUser().role === 'agent';

  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('paidTitle')} />
      <Notice
        tone="accent"
        message={t(isAgent ? 'paidMessage.agent' : 'paidMessage.traveller')}
      />
      {bookings.map(({ id, trip, totalPrice, agencyName, travellerName }) => (
        <Card key={id} onPress={() => onOpen(id)}>
          <InfoRow
            icon="ticket-confirmation-outline"
            title={joinFacts([
              formatCity(trip.destination),
              formatDateRange(trip.departDate, trip.returnDate),
            ])}
            description={joinFacts([
              formatPrice(totalPrice.amount, totalPrice.currency),
              isolateText(isAgent ? travellerName : agencyName),
            ])}
            end={<Icon name="chevron-right" color="textMuted" />}
          />
        </Card>
      ))}
    </>
  );
}
