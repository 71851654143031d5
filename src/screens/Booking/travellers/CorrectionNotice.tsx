import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import type { Booking } from '../../../types/api.generated';
import { findLastEntry, isAwaitingTickets } from '../timeline';

/** Tells the agent, until ticketing, that details copied earlier may be stale. */
export function CorrectionNotice({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('passports');
  const { formatInstant } = useFormatters();
  const correction = findLastEntry(booking, 'passports_corrected');

  if (!correction || !isAwaitingTickets(booking)) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      message={t('correction.notice', {
        time: formatInstant(correction.createdAt),
      })}
    />
  );
}
