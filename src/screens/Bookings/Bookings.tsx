import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../components/bookings';
import { PagedList } from '../../components/data';
import { NotificationBell } from '../../components/notifications';
import { DestinationCardSkeleton } from '../../components/trips/DestinationCard';
import { EmptyState, Header, Screen } from '../../components/ui';
import type { TabScreenProps } from '../../navigation/routes';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings.api';
import { useLiveRefetch, useUserRoom } from '../../store/hooks';
import { BookingCard } from './BookingCard';

export function BookingsScreen({
  navigation,
}: TabScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const query = useListBookingsInfiniteQuery();
  useLiveRefetch(query, useUserRoom(), ['booking.status', 'chat.message']);

  return (
    <Screen>
      <Header title={t('list.title')} end={<NotificationBell />} />
      <PagedList
        query={query}
        getKey={booking => booking.id}
        renderItem={booking => (
          <BookingCard
            booking={booking}
            onPress={() =>
              navigation.navigate('Booking', { bookingId: booking.id })
            }
          />
        )}
        itemSkeleton={<DestinationCardSkeleton />}
        emptyState={
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('list.empty.title')}
            message={t(`list.empty.${role}.message`)}
            action={{
              label: t(`list.empty.${role}.action`),
              onPress: () =>
                navigation.navigate(role === 'agent' ? 'Market' : 'Requests'),
            }}
          />
        }
      />
    </Screen>
  );
}
