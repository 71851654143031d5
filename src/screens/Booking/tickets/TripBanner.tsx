import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DestinationArtwork } from '../../../components/trips/DestinationArtwork';
import { RouteCodes } from '../../../components/trips/RouteCodes';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { radius } from '../../../libs/theme';
import type { Trip } from '../../../types/api.generated';

export function TripBanner({ trip }: { trip: Trip }): ReactElement {
  const { formatCity, formatTripSummary } = useFormatters();

  return (
    <DestinationArtwork airportCode={trip.destination} style={styles.banner}>
      <RouteCodes
        origin={trip.origin}
        destination={trip.destination}
        variant="subhead"
        color="onImage"
      />
      <Text variant="display" color="onImage">
        {formatCity(trip.destination)}
      </Text>
      <Text variant="subhead" weight="medium" color="onImage">
        {formatTripSummary(trip)}
      </Text>
    </DestinationArtwork>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 132,
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: radius.card,
  },
});
