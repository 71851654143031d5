import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOfferState } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';
import { Badge } from '../ui';

const STATE_TONES = {
  expired: 'danger',
  withdrawn: 'danger',
  selected: 'success',
  lost: 'neutral',
} as const;

export interface OfferBadgesProps {
  offer: Offer;
  isCheapest?: boolean;
  isFastest?: boolean;
}

/** Says how an offer ended. A live offer has no such badge. */
function OfferStateBadge({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation('offers');
  const state = getOfferState(offer);
  return state === 'live' ? null : (
    <Badge label={t(`state.${state}`)} tone={STATE_TONES[state]} />
  );
}

export function OfferBadges({
  offer,
  isCheapest,
  isFastest,
}: OfferBadgesProps): ReactElement {
  const { t } = useTranslation('offers');

  if (getOfferState(offer) !== 'live') {
    return <OfferStateBadge offer={offer} />;
  }
  // An offer with a warning keeps a true label, but not the color of a recommendation.
  const rankTone = offer.warnings.length > 0 ? 'neutral' : 'success';
  const isRevised = offer.status === 'revised';
  return (
    <View style={styles.row}>
      {isCheapest && <Badge label={t('cheapest')} tone={rankTone} />}
      {isFastest && <Badge label={t('fastest')} tone={rankTone} />}
      {offer.isNew && !isRevised && <Badge label={t('new')} tone="accent" />}
      {isRevised && <Badge label={t('updated')} tone="info" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
