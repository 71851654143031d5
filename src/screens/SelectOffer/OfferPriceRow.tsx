import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgencyAvatar, AgencyName } from '../../components/offers';
import { Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';

export function OfferPriceRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('passports');
  const { formatPrice } = useFormatters();

  return (
    <View style={styles.row}>
      <AgencyAvatar agencyId={offer.agencyId} name={offer.agencyName} />
      <View style={styles.agency}>
        <AgencyName name={offer.agencyName} />
        <Text variant="footnote" color="textMuted">
          {t('confirmation.total')}
        </Text>
      </View>
      <Text variant="display" isTabular>
        {formatPrice(offer.totalPrice, offer.currency)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  agency: { flexGrow: 1, flexBasis: 100 },
});
