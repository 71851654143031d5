import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, type IconName } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useServerTime } from '../../store/hooks';
import type { MarketItem, MarketItemDetail } from '../../types/api.generated';
import { PoolMembers } from './PoolMembers';

type Reason = 'windowClosed' | 'poolTooSmall' | 'ended';

const TICK_INTERVAL_MS = 15_000;
const REASON_ICONS: Record<Reason, IconName> = {
  windowClosed: 'timer-lock-outline',
  poolTooSmall: 'account-clock-outline',
  ended: 'airplane-off',
};

function getReason(item: MarketItem, nowMs: number): Reason {
  if (Date.parse(item.windowEndsAt) <= nowMs) {
    return 'windowClosed';
  }
  return item.pool?.status === 'open' ? 'poolTooSmall' : 'ended';
}

/** Explains why a request or pool takes no offer or revision now. */
export function UnavailableState({
  detail,
}: {
  detail: MarketItemDetail;
}): ReactElement {
  const { t } = useTranslation('offerEditor');
  const navigation =
    useNavigation<StackScreenProps<'OfferEditor'>['navigation']>();
  const reason = getReason(detail.item, useServerTime(TICK_INTERVAL_MS));
  const offerId = detail.liveOffer?.id;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {reason === 'poolTooSmall' && <PoolMembers members={detail.members} />}
      <EmptyState
        icon={REASON_ICONS[reason]}
        tone={reason === 'poolTooSmall' ? 'info' : 'neutral'}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
        action={
          offerId
            ? {
                label: t('unavailable.viewOffer'),
                onPress: () => navigation.popTo('AgencyOffer', { offerId }),
              }
            : {
                label: t('unavailable.backToMarket'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Market' }),
              }
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.xxl },
});
