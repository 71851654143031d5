import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '../../../components/data';
import { useFormatters } from '../../../libs/format';
import { useUpdateBookingStatusMutation } from '../../../store/api/bookings.api';
import type { BookingSheetProps } from './sheetProps';

export function MarkPaidSheet({
  booking: { id, totalPrice },
  ...sheetProps
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatPrice } = useFormatters();
  const [updateStatus, mutation] = useUpdateBookingStatusMutation();

  return (
    <MutationSheet
      {...sheetProps}
      mutation={mutation}
      title={t('markPaid.title')}
      message={t('markPaid.message', {
        price: formatPrice(totalPrice.amount, totalPrice.currency),
      })}
      confirmLabel={t('markPaid.confirm')}
      successMessage={t('markPaid.done')}
      onConfirm={() => updateStatus({ id, data: { status: 'paid' } })}
    />
  );
}
