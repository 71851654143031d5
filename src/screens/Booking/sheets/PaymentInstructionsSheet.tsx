import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '../../../components/data';
import { FormTextField } from '../../../components/ui';
import { useUpdatePaymentInstructionsMutation } from '../../../store/api/bookings.api';
import { useTextForm, type TextValues } from '../useTextForm';
import type { BookingSheetProps } from './sheetProps';

export function PaymentInstructionsSheet({
  booking: { id, paymentInstructions },
  ...sheetProps
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const [updateInstructions, mutation] = useUpdatePaymentInstructionsMutation();
  const { form, discardDraft } = useTextForm(
    `paymentInstructions:${id}`,
    paymentInstructions,
  );

  async function saveInstructions({ text }: TextValues): Promise<void> {
    const { error } = await updateInstructions({
      id,
      data: { paymentInstructions: text },
    });
    if (!error) {
      discardDraft();
    }
  }

  return (
    <MutationSheet
      {...sheetProps}
      mutation={mutation}
      title={t('payment.instructions')}
      message={t(
        paymentInstructions
          ? 'payment.editor.changeMessage'
          : 'payment.editor.message',
      )}
      confirmLabel={t('payment.editor.confirm')}
      successMessage={t('payment.editor.done')}
      onConfirm={form.handleSubmit(saveInstructions)}
    >
      <FormTextField
        multiline
        autoCorrect={false}
        control={form.control}
        name="text"
        label={t('payment.editor.label')}
        placeholder={t('payment.editor.placeholder')}
      />
    </MutationSheet>
  );
}
