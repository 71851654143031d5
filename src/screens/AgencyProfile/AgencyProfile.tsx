import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AgencyHeading,
  AgencySkeleton,
  LicenceDetails,
} from '../../components/agency';
import { QueryScrollView, QueryView } from '../../components/data';
import {
  Card,
  Header,
  InfoRow,
  Notice,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetAgencyProfileQuery } from '../../store/api/agencies.api';
import { StatisticTile } from './StatisticTile';

export function AgencyProfileScreen({
  navigation,
  route,
}: StackScreenProps<'AgencyProfile'>): ReactElement {
  const { t } = useTranslation('agency');
  const { formatDate, formatNumber } = useFormatters();
  const query = useGetAgencyProfileQuery(route.params.agencyId);

  return (
    <Screen>
      <Header title={t('profile.title')} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<AgencySkeleton />}>
        {profile => (
          <QueryScrollView query={query}>
            <AgencyHeading agency={profile} />
            {profile.status !== 'verified' && (
              <Notice
                tone="danger"
                title={t('profile.suspendedTitle')}
                message={t('profile.suspendedMessage')}
              />
            )}
            <View style={styles.tiles}>
              <StatisticTile
                icon="ticket-confirmation-outline"
                label={t('profile.ticketedBookings')}
                value={
                  profile.ticketedBookingCount > 0
                    ? formatNumber(profile.ticketedBookingCount)
                    : t('profile.noBookings')
                }
              />
              <StatisticTile
                icon="calendar-check-outline"
                label={t('profile.verifiedAt')}
                value={formatDate(profile.verifiedAt)}
              />
            </View>
            <SectionTitle title={t('profile.licence')} />
            <Card>
              <LicenceDetails agency={profile} hasLegalName={false} />
            </Card>
            {profile.status === 'verified' && (
              <Card>
                <InfoRow
                  icon="check-decagram"
                  tone="info"
                  title={t('profile.checkedTitle')}
                  description={t('profile.checkedMessage')}
                />
                <InfoRow
                  icon="hand-coin-outline"
                  tone="success"
                  title={t('profile.paymentTitle')}
                  description={t('profile.paymentMessage')}
                />
              </Card>
            )}
          </QueryScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
