import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgencyAvatar, AgencyName, OfferPrice } from '../../components/offers';
import { Card, Divider, Icon, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { sizes, spacing } from '../../libs/theme';
import type { Offer, Trip } from '../../types/api.generated';

export function OfferSummary({
  offer,
  trip,
}: {
  offer: Offer;
  trip: Trip;
}): ReactElement {
  const { t } = useTranslation(['offerDetail', 'offers']);
  const { formatParty, formatPrice, joinFacts } = useFormatters();
  const navigation = useNavigation();
  const { agencyId, agencyName, infantPrice } = offer;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('AgencyProfile', { agencyId })}
        style={styles.agency}
      >
        <AgencyAvatar agencyId={agencyId} name={agencyName} />
        <View style={styles.texts}>
          <AgencyName
            name={agencyName}
            isVerified={offer.status !== 'withdrawn'}
          />
          <Text variant="footnote" color="textMuted">
            {t('viewAgency')}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <Divider />
      <View style={styles.price}>
        <View style={styles.texts}>
          <Text weight="semibold">
            {t('total', { party: formatParty(trip) })}
          </Text>
          <Text variant="footnote" color="textMuted">
            {joinFacts([
              t('taxesIncluded'),
              trip.infants > 0 &&
                infantPrice &&
                t('offers:perInfant', {
                  price: formatPrice(infantPrice, offer.currency),
                }),
            ])}
          </Text>
        </View>
        <OfferPrice offer={offer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  agency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
