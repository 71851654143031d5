import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { Leg, Offer, Segment } from '../../types/api.generated';
import { Card, Text } from '../ui';
import { IconLine } from './IconLine';
import { SegmentTimeline } from './SegmentTimeline';
import { getLegSegments } from './useOfferTexts';

/** One card per leg, with each segment on a timeline and the layovers between them. */
export function OfferItinerary({
  offer,
}: {
  offer: Pick<Offer, 'legs' | 'segments'>;
}): ReactElement {
  return (
    <>
      {offer.legs.map(leg => (
        <LegCard
          key={leg.direction}
          leg={leg}
          segments={getLegSegments(leg, offer.segments)}
        />
      ))}
    </>
  );
}

function LegCard({
  leg,
  segments,
}: {
  leg: Leg;
  segments: Segment[];
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('trip');
  const { formatDuration, formatWeekdayDate, joinFacts } = useFormatters();

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textMuted">
          {joinFacts([
            t(`leg.${leg.direction}`),
            formatWeekdayDate(leg.departAt),
          ])}
        </Text>
        <Text variant="footnote" weight="semibold">
          {formatDuration(leg.durationMinutes)}
        </Text>
      </View>
      {segments.map((segment, index) => (
        <Fragment key={segment.departAt}>
          <SegmentTimeline segment={segment} />
          <Layover segment={segment} nextSegment={segments[index + 1]} />
        </Fragment>
      ))}
    </Card>
  );
}

function Layover({
  segment,
  nextSegment,
}: {
  segment: Segment;
  nextSegment?: Segment;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('offers');
  const { formatCity, formatDuration } = useFormatters();

  if (!nextSegment) {
    return null;
  }
  return (
    <View style={styles.layover}>
      <IconLine
        icon="clock-outline"
        text={t('layover', {
          duration: formatDuration(segment.layoverMinutes ?? 0),
          city: formatCity(segment.to),
        })}
      />
      {nextSegment.from !== segment.to && (
        <IconLine
          icon="alert-outline"
          iconColor="accentText"
          textColor="accentText"
          text={t('airportChange', { airport: nextSegment.from })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  layover: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
}));
