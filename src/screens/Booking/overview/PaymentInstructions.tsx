import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Text } from '../../../components/ui';
import { CopyButton } from '../CopyButton';
import { UserText } from '../UserText';
import type { WorkspaceProps } from '../workspace';
import { StatusCardPanel } from './StatusCard';

export function PaymentInstructions({
  booking,
  actions,
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation('bookings');
  const instructions = booking.paymentInstructions;
  const canEdit = booking.allowedActions.includes('edit_payment_instructions');
  const openEditor = (): void => actions.openSheet('paymentInstructions');

  if (!instructions) {
    return canEdit ? (
      <>
        <Text variant="subhead">{t('payment.agent.missing')}</Text>
        <Button
          size="small"
          icon="pencil-outline"
          label={t('payment.write')}
          onPress={openEditor}
        />
      </>
    ) : (
      <StatusCardPanel>
        <Text color="textMuted">{t('payment.traveller.missing')}</Text>
      </StatusCardPanel>
    );
  }
  return (
    <StatusCardPanel
      button={
        canEdit ? (
          <IconButton
            icon="pencil-outline"
            iconSize={20}
            label={t('payment.edit')}
            onPress={openEditor}
          />
        ) : (
          <CopyButton name={t('payment.instructions')} text={instructions} />
        )
      }
    >
      <UserText text={instructions} />
    </StatusCardPanel>
  );
}
