import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { MutationSheet } from '../../../components/data';
import { Chip, ChipGroup, FormTextField, Notice } from '../../../components/ui';
import { useUpdateBookingStatusMutation } from '../../../store/api/bookings.api';
import { hasEntry } from '../timeline';
import { useTextForm, type TextValues } from '../useTextForm';
import type { BookingSheetProps } from './sheetProps';

const COMMON_REASONS = {
  traveller: ['plansChanged', 'noReply'],
  agent: ['travellerAsked', 'fareUnavailable'],
} as const;

export function CancelSheet({
  booking,
  ...sheetProps
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const [updateStatus, mutation] = useUpdateBookingStatusMutation();
  const { form, discardDraft } = useTextForm(`cancellation:${booking.id}`);
  const commonReasons = COMMON_REASONS[role].map(key =>
    t(`cancel.reasons.${key}`),
  );

  async function cancelBooking({ text: reason }: TextValues): Promise<void> {
    const { error } = await updateStatus({
      id: booking.id,
      data: { status: 'cancelled', reason },
    });
    if (!error) {
      discardDraft();
    }
  }

  return (
    <MutationSheet
      {...sheetProps}
      isDestructive
      mutation={mutation}
      title={t('cancel.title')}
      message={t(`cancel.message.${role}`)}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      successMessage={t('cancel.done')}
      onConfirm={form.handleSubmit(cancelBooking)}
    >
      {hasEntry(booking, 'paid') && (
        <Notice
          tone="accent"
          icon="cash-refund"
          message={t(`refund.${role}`)}
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('cancel.reason')}
      />
      <ChipGroup>
        {commonReasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            onPress={() =>
              form.setValue('text', reason, { shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
    </MutationSheet>
  );
}
