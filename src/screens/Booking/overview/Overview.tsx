import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferSummaryCard } from '../../../components/bookings';
import { QueryScrollView } from '../../../components/data';
import { Button, SectionTitle } from '../../../components/ui';
import type { SectionProps, WorkspaceProps } from '../workspace';
import { CancellationCard } from './CancellationCard';
import { History } from './History';
import { OtherPartyRow } from './OtherPartyRow';
import { OverviewFooter } from './OverviewFooter';
import { PartyNotice } from './PartyNotice';
import { PassportsLink } from './PassportsLink';
import { PaymentCard } from './PaymentCard';
import { StatusTimeline } from './StatusTimeline';
import { TicketingCard } from './TicketingCard';

export function Overview({
  booking,
  query,
  actions,
}: SectionProps & WorkspaceProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { status, nextStep } = booking;

  return (
    <>
      <QueryScrollView query={query}>
        <StatusTimeline booking={booking} />
        <PartyNotice booking={booking} />
        {status === 'awaiting_payment' && nextStep !== 'none' && (
          <PaymentCard booking={booking} actions={actions} />
        )}
        {(status === 'paid' || status === 'ticketed') && (
          <TicketingCard booking={booking} actions={actions} status={status} />
        )}
        {status === 'cancelled' && <CancellationCard booking={booking} />}
        <OfferSummaryCard
          offer={booking.offerSnapshot}
          header={<OtherPartyRow booking={booking} />}
        />
        <PassportsLink booking={booking} actions={actions} />
        <SectionTitle title={t('history.title')} />
        <History timeline={booking.timeline} />
        {booking.allowedActions.includes('cancel') && (
          <Button
            variant="dangerText"
            label={t('cancel.action')}
            onPress={() => actions.openSheet('cancel')}
          />
        )}
      </QueryScrollView>
      <OverviewFooter booking={booking} actions={actions} />
    </>
  );
}
