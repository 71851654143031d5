import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Button } from '../ui';

/** Links to the bookings of an offer. A pool's offer has one for each member who selected it. */
export function BookingButtons({
  bookingIds,
}: {
  bookingIds: string[];
}): ReactElement | null {
  const { t } = useTranslation('myOffers');
  const navigation = useNavigation();

  if (bookingIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {bookingIds.map((bookingId, index) => (
        <Button
          key={bookingId}
          label={
            bookingIds.length === 1
              ? t('openBooking')
              : t('numberedBooking', { number: index + 1 })
          }
          icon="ticket-confirmation-outline"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('Booking', { bookingId })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
