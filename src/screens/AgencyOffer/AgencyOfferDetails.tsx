import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BookingButtons,
  getOfferOutcome,
  OUTCOME_STYLES,
  WithdrawOfferButton,
} from '../../components/market';
import { OfferCard, OfferItinerary, OfferTerms } from '../../components/offers';
import { Notice, Text } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { AgencyOffer } from '../../types/api.generated';

export function AgencyOfferDetails({
  agencyOffer,
}: {
  agencyOffer: AgencyOffer;
}): ReactElement {
  const { t } = useTranslation('myOffers');
  const insets = useSafeAreaInsets();
  const { offer, item, bookingIds } = agencyOffer;
  const outcome = getOfferOutcome(agencyOffer);

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <Notice
        {...OUTCOME_STYLES[outcome]}
        title={
          item.pool && bookingIds.length > 0
            ? t('membersSelected', { count: bookingIds.length })
            : t(`outcome.${outcome}.label`)
        }
        message={t(`outcome.${outcome}.message`)}
      />
      <BookingButtons bookingIds={bookingIds} />
      <OfferCard offer={offer} />
      {item.pool && (
        <Text variant="footnote" color="textMuted">
          {t('poolTotalNote')}
        </Text>
      )}
      <OfferItinerary offer={offer} />
      <OfferTerms offer={offer} />
      {offer.allowedActions.includes('withdraw') && (
        <WithdrawOfferButton offerId={offer.id} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
