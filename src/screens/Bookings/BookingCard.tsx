import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useOtherPartyName,
  usePartyRole,
  type PartyRole,
} from '../../components/bookings';
import { DestinationCard } from '../../components/trips/DestinationCard';
import { Badge, Text, type IconName } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { Tone } from '../../libs/theme';
import type {
  BookingNextStep,
  BookingStatus,
  BookingSummary,
} from '../../types/api.generated';

const STATUS_BADGES: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  awaiting_payment: { tone: 'accent', icon: 'clock-outline' },
  paid: { tone: 'info', icon: 'check' },
  ticketed: { tone: 'success', icon: 'ticket-confirmation' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

const ACTING_ROLES: Partial<Record<BookingNextStep, PartyRole>> = {
  send_payment_instructions: 'agent',
  pay: 'traveller',
  issue_tickets: 'agent',
};

interface BookingCardProps {
  booking: BookingSummary;
  onPress: () => void;
}

export function BookingCard({
  booking,
  onPress,
}: BookingCardProps): ReactElement {
  const { t } = useTranslation(['bookings', 'chat', 'trip']);
  const { formatCity, formatDateRange, formatParty, formatPrice, joinFacts } =
    useFormatters();
  const role = usePartyRole();
  const otherPartyName = useOtherPartyName(booking);
  const { status, nextStep, trip, totalPrice, unreadMessageCount } = booking;
  const needsAction = ACTING_ROLES[nextStep] === role;

  return (
    <DestinationCard
      destination={trip.destination}
      subtitle={joinFacts([
        t('trip:fromCity', { city: formatCity(trip.origin) }),
        formatDateRange(trip.departDate, trip.returnDate),
        formatParty(trip),
      ])}
      badges={
        <>
          <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
          {unreadMessageCount > 0 && (
            <Badge
              icon="message-text"
              label={t('chat:unreadCount', { count: unreadMessageCount })}
            />
          )}
        </>
      }
      onPress={onPress}
    >
      <View style={styles.summary}>
        <Text weight="semibold" numberOfLines={1}>
          {otherPartyName}
        </Text>
        <Text
          variant="footnote"
          weight={needsAction ? 'semibold' : 'regular'}
          color={needsAction ? 'accentText' : 'textMuted'}
        >
          {status === 'cancelled'
            ? t('nextStep.cancelled')
            : t(`nextStep.${role}.${nextStep}`)}
        </Text>
      </View>
      <View style={styles.price}>
        <Text variant="headline" weight="bold" isTabular>
          {formatPrice(totalPrice.amount, totalPrice.currency)}
        </Text>
        <Text variant="footnote" color="textMuted" isLtr>
          {booking.reference}
        </Text>
      </View>
    </DestinationCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: 140 },
  price: { alignItems: 'flex-end' },
});
