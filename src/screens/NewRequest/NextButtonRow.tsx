import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toTripRequestInput } from '../../components/tripForm/tripValues';
import { RouteCodes } from '../../components/trips/RouteCodes';
import { Button, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';

interface NextButtonRowProps {
  hasSummary: boolean;
  onPress: () => void;
}

export function NextButtonRow({
  hasSummary,
  onPress,
}: NextButtonRowProps): ReactElement {
  const { t } = useTranslation(['trip', 'common']);
  const { formatDateRange, joinFacts } = useFormatters();
  const trip = useWatch({ compute: toTripRequestInput });
  const travellerCount = trip.adults + trip.children + trip.infants;

  return (
    <View style={styles.row}>
      {hasSummary && (
        <View style={styles.item}>
          <RouteCodes origin={trip.origin} destination={trip.destination} />
          <Text variant="footnote" color="textMuted">
            {joinFacts([
              formatDateRange(trip.departDate, trip.returnDate),
              t(travellerCount === trip.adults ? 'adults' : 'travellers', {
                count: travellerCount,
              }),
            ])}
          </Text>
        </View>
      )}
      <View style={styles.item}>
        <Button label={t('common:next')} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  item: { flex: 1 },
});
