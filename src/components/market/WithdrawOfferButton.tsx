import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../libs/errors';
import { useWithdrawOfferMutation } from '../../store/api/agencyOffers.api';
import { SubmitButton } from '../data';
import { ConfirmSheet, useSheet, useToast } from '../ui';

interface WithdrawOfferButtonProps {
  offerId: string;
  onWithdrawn?: () => void;
}

export function WithdrawOfferButton({
  offerId,
  onWithdrawn,
}: WithdrawOfferButtonProps): ReactElement {
  const { t } = useTranslation('myOffers');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const sheet = useSheet();
  const [withdrawOffer, { isLoading, error }] = useWithdrawOfferMutation();

  async function handleConfirm(): Promise<void> {
    const result = await withdrawOffer(offerId);
    if (result.data) {
      sheet.close();
      showToast(t('withdraw.done'));
      onWithdrawn?.();
    }
  }

  return (
    <>
      <SubmitButton
        label={t('withdraw.action')}
        variant="dangerText"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        isDestructive
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={handleConfirm}
      />
    </>
  );
}
