import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherPartyName, usePartyRole } from '../../../components/bookings';
import { Notice, Text } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { findLastEntry } from '../timeline';
import type { WorkspaceProps } from '../workspace';
import { PaymentInstructions } from './PaymentInstructions';
import { ReferencePanel } from './ReferencePanel';
import { StatusCard } from './StatusCard';

export function PaymentCard({
  booking,
  actions,
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatInstant } = useFormatters();
  const role = usePartyRole();
  const name = useOtherPartyName(booking);
  const lastChange = findLastEntry(booking, 'payment_instructions_changed');

  return (
    <>
      {lastChange && role === 'traveller' && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('payment.changed.title')}
          message={t('payment.changed.message', {
            time: formatInstant(lastChange.createdAt),
          })}
        />
      )}
      <StatusCard
        tone="accent"
        title={t(`payment.${role}.title`, { name })}
        price={booking.totalPrice}
      >
        <PaymentInstructions booking={booking} actions={actions} />
        <ReferencePanel reference={booking.reference} />
        <Text variant="footnote" color="textMuted">
          {t(`payment.${role}.note`)}
        </Text>
      </StatusCard>
    </>
  );
}
