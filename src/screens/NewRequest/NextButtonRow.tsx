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
  const { t } = useTranslation('common');
  const { formatDateRange, formatPartySize, joinFacts } = useFormatters();
  const trip = useWatch({ compute: toTripRequestInput });

  return (
    <View style={styles.row}>
      {hasSummary && (
        <View style={styles.item}>
          <RouteCodes origin={trip.origin} destination={trip.destination} />
          <Text variant="footnote" color="textMuted">
            {joinFacts([
              formatDateRange(trip.departDate, trip.returnDate),
              formatPartySize(trip),
            ])}
          </Text>
        </View>
      )}
      <View style={styles.item}>
        <Button label={t('next')} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  item: { flex: 1 },
});
