import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/data';
import { Footer, Header, Screen, Skeleton } from '../../components/ui';
import { radius, spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetDeletionSummaryQuery } from '../../store/api/account.api';
import { Consequences } from './Consequences';
import { DeleteButton } from './DeleteButton';
import { PaidBookings } from './PaidBookings';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const summaryQuery = useGetDeletionSummaryQuery();

  const skeleton = (
    <View style={styles.content}>
      <Skeleton width="70%" height={24} />
      <Skeleton height={220} borderRadius={radius.card} />
    </View>
  );

  return (
    <Screen>
      <Header title={t('deletion.title')} onBack={navigation.goBack} />
      <QueryView query={summaryQuery} skeleton={skeleton}>
        {summary => (
          <>
            <ScrollView contentContainerStyle={styles.content}>
              <PaidBookings
                bookings={summary.paidBookings}
                onOpen={bookingId =>
                  navigation.navigate('Booking', { bookingId })
                }
              />
              <Consequences summary={summary} />
            </ScrollView>
            <Footer>
              <DeleteButton />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
