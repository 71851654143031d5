import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Notice } from '../../components/ui';
import { spacing } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import type { Offer, TripRequest } from '../../types/api.generated';

const REASON_ICONS = {
  selected: 'check-circle-outline',
  cancelled: 'close-circle-outline',
  expired: 'timer-off-outline',
  offerExpired: 'timer-off-outline',
  offerWithdrawn: 'tag-off-outline',
} as const;

interface UnavailableOfferProps {
  tripRequest: TripRequest;
  offer: Offer;
  onShowRequest: () => void;
}

function getReason(
  { status }: TripRequest,
  offer: Offer,
): keyof typeof REASON_ICONS {
  if (status !== 'open' && status !== 'closed') {
    return status;
  }
  return offer.isExpired ? 'offerExpired' : 'offerWithdrawn';
}

export function UnavailableOffer({
  tripRequest,
  offer,
  onShowRequest,
}: UnavailableOfferProps): ReactElement {
  const { t } = useTranslation('passports');
  const hasDrafts = useAppSelector(
    state => tripRequest.id in state.passportDrafts,
  );
  const canSelectAnother = tripRequest.allowedActions.includes('select');
  const reason = getReason(tripRequest, offer);
  const isRequestActive =
    reason === 'offerExpired' || reason === 'offerWithdrawn';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
        action={{
          label: t(
            canSelectAnother
              ? 'unavailable.showOffers'
              : 'unavailable.showRequest',
          ),
          onPress: onShowRequest,
        }}
      />
      {isRequestActive && hasDrafts && (
        <Notice
          tone="info"
          icon="shield-lock-outline"
          message={t('unavailable.formKept')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
