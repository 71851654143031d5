import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { Button, Text } from '../../../components/ui';
import type { WorkspaceProps } from '../workspace';
import { ReferencePanel } from './ReferencePanel';
import { StatusCard } from './StatusCard';

interface TicketingCardProps extends WorkspaceProps {
  status: 'paid' | 'ticketed';
}

export function TicketingCard({
  booking,
  actions,
  status,
}: TicketingCardProps): ReactElement {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();

  return (
    <StatusCard
      tone={status === 'paid' ? 'info' : 'success'}
      title={t(`ticketing.${status}.${role}.title`)}
      price={booking.totalPrice}
    >
      <Text variant="subhead">{t(`ticketing.${status}.${role}.message`)}</Text>
      <ReferencePanel reference={booking.reference} />
      {(status === 'ticketed' || role === 'agent') && (
        <Button
          size="small"
          variant="outline"
          icon="ticket-confirmation-outline"
          label={t(`ticketing.${status}.action`)}
          onPress={() => actions.showSection('tickets')}
        />
      )}
    </StatusCard>
  );
}
