import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { OfferCard } from '../../components/offers';
import { useToast } from '../../components/ui';
import { isLiveOffer } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';

interface OfferRowProps {
  requestId: string;
  offer: Offer;
  isCheapest: boolean;
  isFastest: boolean;
  isCompared: boolean;
  isComparisonFull: boolean;
  onToggleCompare: (offerId: string) => void;
}

/** Memoized, so that an event renders only the cards that it changed. */
export const OfferRow = memo(function OfferCardRow({
  requestId,
  isComparisonFull,
  onToggleCompare,
  ...cardProps
}: OfferRowProps) {
  const { t } = useTranslation('requestDetail');
  const navigation = useNavigation();
  const showToast = useToast();
  const { offer, isCompared } = cardProps;

  function handleToggleCompare(): void {
    if (isComparisonFull && !isCompared) {
      showToast(t('compareLimit'));
    } else {
      onToggleCompare(offer.id);
    }
  }

  return (
    <Animated.View
      entering={offer.isNew ? FadeIn : undefined}
      style={styles.row}
    >
      <OfferCard
        {...cardProps}
        onPress={() =>
          navigation.navigate('OfferDetail', { requestId, offerId: offer.id })
        }
        onToggleCompare={isLiveOffer(offer) ? handleToggleCompare : undefined}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
