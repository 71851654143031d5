import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { Header, IconButton, Screen } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetBookingQuery } from '../../store/api/bookings.api';
import { useLiveRefetch } from '../../store/hooks';
import { Chat } from './chat/Chat';
import { Overview } from './overview/Overview';
import { SectionSkeleton } from './SectionSkeleton';
import { SectionTabs } from './SectionTabs';
import { BookingSheets } from './sheets/BookingSheets';
import { Tickets } from './tickets/Tickets';
import { useAttachmentUpload } from './tickets/useAttachmentUpload';
import { Travellers } from './travellers/Travellers';
import type { BookingSheet, WorkspaceActions } from './workspace';

export function BookingScreen({
  navigation,
  route,
}: StackScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { formatCity } = useFormatters();
  const { bookingId, section = 'overview' } = route.params;
  const query = useGetBookingQuery(bookingId);
  useLiveRefetch(query, `booking:${bookingId}`);
  // The upload lives here, so that it keeps its progress while another section is shown.
  const upload = useAttachmentUpload(bookingId);
  const [sheet, setSheet] = useState<BookingSheet>();
  const actions: WorkspaceActions = {
    openSheet: setSheet,
    showSection: nextSection => navigation.setParams({ section: nextSection }),
  };
  const { trip, unreadMessageCount = 0 } = query.currentData ?? {};

  return (
    <Screen>
      <Header
        title={
          trip
            ? t('title', { city: formatCity(trip.destination) })
            : t('untitled')
        }
        onBack={navigation.goBack}
        hasDivider={false}
        end={
          trip && (
            <IconButton
              icon="dots-horizontal"
              label={t('common:more')}
              onPress={() => setSheet('menu')}
            />
          )
        }
      />
      <SectionTabs
        section={section}
        unreadMessageCount={unreadMessageCount}
        onChange={actions.showSection}
      />
      <QueryView query={query} skeleton={<SectionSkeleton />}>
        {booking => (
          <>
            {section === 'overview' && (
              <Overview booking={booking} query={query} actions={actions} />
            )}
            {section === 'chat' && <Chat booking={booking} />}
            {section === 'travellers' && (
              <Travellers booking={booking} query={query} />
            )}
            {section === 'tickets' && (
              <Tickets
                booking={booking}
                query={query}
                actions={actions}
                upload={upload}
              />
            )}
            <BookingSheets
              booking={booking}
              actions={actions}
              sheet={sheet}
              onClose={() => setSheet(undefined)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
