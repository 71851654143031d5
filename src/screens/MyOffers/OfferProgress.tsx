import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeLeft } from '../../components/data';
import { Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { isLiveOffer } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { AgencyOffer } from '../../types/api.generated';

/** The members who selected an offer, its competition while it is live, or else when it was sent. */
export function OfferProgress({
  agencyOffer,
}: {
  agencyOffer: AgencyOffer;
}): ReactElement {
  const { t } = useTranslation('myOffers');
  const { formatShortDate } = useFormatters();
  const { offer, item, bookingIds } = agencyOffer;

  if (item.pool && bookingIds.length > 0) {
    return (
      <Text variant="footnote" weight="semibold" color="success">
        {t('membersSelected', { count: bookingIds.length })}
      </Text>
    );
  }
  if (!isLiveOffer(offer)) {
    return (
      <Text variant="footnote" color="textMuted">
        {t('sentOn', { date: formatShortDate(offer.createdAt) })}
      </Text>
    );
  }
  return (
    <View style={styles.container}>
      <Text variant="footnote" weight="semibold">
        {item.offerCount > 1
          ? t('otherOffers', { count: item.offerCount - 1 })
          : t('onlyOffer')}
      </Text>
      {offer.allowedActions.includes('withdraw') ? (
        <TimeLeft endsAt={item.windowEndsAt} />
      ) : (
        <Text variant="footnote" color="textMuted">
          {t('awaitingChoice')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: spacing.xxs },
});
