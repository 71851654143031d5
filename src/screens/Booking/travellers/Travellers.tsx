import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { QueryScrollView } from '../../../components/data';
import { EmptyState } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { useIsOnline } from '../../../store/hooks';
import type { Booking } from '../../../types/api.generated';
import { findLastEntry } from '../timeline';
import type { SectionProps } from '../workspace';
import { CorrectionNotice } from './CorrectionNotice';
import { PassportAccessCard } from './PassportAccessCard';
import { PassportList } from './PassportList';

export function Travellers({ booking, query }: SectionProps): ReactElement {
  return (
    <QueryScrollView query={query}>
      <TravellersContent booking={booking} />
    </QueryScrollView>
  );
}

function TravellersContent({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('passports');
  const { formatDate } = useFormatters();
  const role = usePartyRole();
  const isOnline = useIsOnline();
  const { removedAt } = booking.passportAccess;

  if (removedAt) {
    return (
      <EmptyState
        icon="shield-check-outline"
        tone="success"
        title={t('access.removed')}
        message={t('access.removedMessage', { date: formatDate(removedAt) })}
      />
    );
  }
  if (!booking.allowedActions.includes('read_passports')) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="danger"
        title={t('access.denied')}
        message={t('access.deniedMessage')}
      />
    );
  }
  return (
    <>
      <PassportAccessCard booking={booking} />
      {role === 'agent' && <CorrectionNotice booking={booking} />}
      {isOnline ? (
        // An agent's read publishes `booking.status`, so refetching on that event would loop.
        // The key refetches only after a correction.
        <PassportList
          key={findLastEntry(booking, 'passports_corrected')?.id}
          booking={booking}
        />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('access.offline')}
          message={t('access.offlineMessage')}
        />
      )}
    </>
  );
}
