import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '../../../components/data';
import { Notice } from '../../../components/ui';
import { useUpdateBookingStatusMutation } from '../../../store/api/bookings.api';
import { CorrectionNotice } from '../travellers/CorrectionNotice';
import type { BookingSheetProps } from './sheetProps';

export function MarkTicketedSheet({
  booking,
  ...sheetProps
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const [updateStatus, mutation] = useUpdateBookingStatusMutation();
  const { id, attachments, travellerId } = booking;
  const hasTicketFile = attachments.some(
    ({ uploaderId }) => uploaderId !== travellerId,
  );

  return (
    <MutationSheet
      {...sheetProps}
      mutation={mutation}
      title={t('markTicketed.title')}
      message={t('markTicketed.message')}
      confirmLabel={t('markTicketed.confirm')}
      successMessage={t('markTicketed.done')}
      onConfirm={() => updateStatus({ id, data: { status: 'ticketed' } })}
    >
      <CorrectionNotice booking={booking} />
      {!hasTicketFile && (
        <Notice tone="accent" message={t('markTicketed.noFile')} />
      )}
    </MutationSheet>
  );
}
