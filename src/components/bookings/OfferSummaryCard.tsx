import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';
import {
  IconLine,
  LegRow,
  OfferItinerary,
  OfferTerms,
  OfferWarnings,
} from '../offers';
import { Card, Divider, Icon, Sheet, Text, Touchable, useSheet } from '../ui';

interface OfferSummaryCardProps {
  offer: Offer;
  header: ReactNode;
}

/** An offer's legs, and a sheet with its full itinerary and terms. */
export function OfferSummaryCard({
  offer,
  header,
}: OfferSummaryCardProps): ReactElement {
  const { t } = useTranslation('bookings');
  const detailSheet = useSheet();

  return (
    <Card>
      {header}
      <Divider />
      {offer.legs.map(leg => (
        <LegRow
          key={leg.direction}
          leg={leg}
          segments={offer.segments}
          hasDate
        />
      ))}
      {offer.hotelName ? (
        <IconLine icon="bed-outline" variant="subhead" text={offer.hotelName} />
      ) : null}
      <OfferWarnings warnings={offer.warnings} />
      <Divider />
      <Touchable onPress={detailSheet.open} style={styles.link}>
        <Text variant="subhead" weight="semibold" style={styles.linkLabel}>
          {t(offer.hotelName ? 'offer.linkWithHotel' : 'offer.link')}
        </Text>
        <Icon name="chevron-right" size={22} />
      </Touchable>
      <Sheet
        isOpen={detailSheet.isOpen}
        onClose={detailSheet.close}
        title={t('offer.title')}
      >
        <OfferItinerary offer={offer} />
        <OfferTerms offer={offer} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  linkLabel: { flex: 1 },
});
