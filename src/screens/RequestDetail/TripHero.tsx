import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DestinationArtwork } from '../../components/trips/DestinationArtwork';
import { RouteCodes } from '../../components/trips/RouteCodes';
import { Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { createStyles, radius, sizes, spacing } from '../../libs/theme';
import type { Trip } from '../../types/api.generated';

/** The destination picture and the top edge of the sheet over it. Without `trip`, it is blank. */
export function TripHero({ trip }: { trip?: Trip }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pictureStyle = [
    styles.picture,
    { paddingTop: insets.top + sizes.header },
  ];

  return (
    <View>
      {trip ? (
        <DestinationArtwork airportCode={trip.destination} style={pictureStyle}>
          <TripTitle trip={trip} />
        </DestinationArtwork>
      ) : (
        <View style={pictureStyle}>
          <View style={styles.title} />
        </View>
      )}
      <View style={styles.sheetEdge} />
    </View>
  );
}

function TripTitle({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['requestDetail', 'trip']);
  const { isRtl } = useLocale();
  const { formatCity, formatTripSummary, joinFacts } = useFormatters();

  return (
    <View style={styles.title}>
      {isRtl ? (
        <Text variant="subhead" weight="semibold" color="onImage">
          {t('fromCityTo', { city: formatCity(trip.origin) })}
        </Text>
      ) : (
        <RouteCodes
          origin={trip.origin}
          destination={trip.destination}
          variant="subhead"
          color="onImage"
        />
      )}
      <Text role="heading" variant="largeTitle" color="onImage">
        {formatCity(trip.destination)}
      </Text>
      <Text
        variant="subhead"
        weight="medium"
        color="onImage"
        style={styles.summary}
      >
        {joinFacts([
          formatTripSummary(trip),
          trip.hotelStars !== undefined &&
            t('trip:starHotel', { count: trip.hotelStars }),
        ])}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: {
    paddingHorizontal: spacing.lg,
    paddingBottom: radius.sheet + spacing.md,
    backgroundColor: colors.imageBackground,
  },
  title: { minHeight: 80 },
  // A long summary crosses the picture's sun. iOS draws no shadow without an offset.
  summary: {
    textShadowColor: colors.imageBackground,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 6,
  },
  sheetEdge: {
    height: radius.sheet,
    marginTop: -radius.sheet,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
