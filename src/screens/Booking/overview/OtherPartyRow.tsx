import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOtherPartyName, usePartyRole } from '../../../components/bookings';
import { AgencyAvatar, AgencyName } from '../../../components/offers';
import { Icon, InfoRow, Text, Touchable } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { sizes, spacing } from '../../../libs/theme';
import type { Booking } from '../../../types/api.generated';

export function OtherPartyRow({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['bookings', 'trip']);
  const { formatDate, formatTripSummary, joinFacts } = useFormatters();
  const navigation = useNavigation();
  const isAgent = usePartyRole() === 'agent';
  const name = useOtherPartyName(booking);
  const { agencyId, agencyName, agencyVerifiedAt, trip } = booking;
  const isVerified = booking.agencyStatus === 'verified';

  if (isAgent || !agencyName) {
    return (
      <InfoRow
        icon={isAgent ? 'account-outline' : 'storefront-outline'}
        title={name}
        description={joinFacts([
          formatTripSummary(trip),
          trip.rooms !== undefined && t('trip:rooms', { count: trip.rooms }),
        ])}
      />
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('AgencyProfile', { agencyId })}
      style={styles.row}
    >
      <AgencyAvatar agencyId={agencyId} name={name} />
      <View style={styles.texts}>
        <AgencyName name={name} isVerified={isVerified} />
        <Text variant="footnote" color="textMuted">
          {isVerified && agencyVerifiedAt
            ? t('licenceChecked', { date: formatDate(agencyVerifiedAt) })
            : t('suspended.label')}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
