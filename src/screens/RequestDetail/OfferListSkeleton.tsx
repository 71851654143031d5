import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfferCardSkeleton } from '../../components/offers';
import { Skeleton } from '../../components/ui';
import { spacing } from '../../libs/theme';

export function OfferListSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      <Skeleton width="45%" height={20} />
      <Skeleton height={6} />
      <OfferCardSkeleton />
      <OfferCardSkeleton />
      <OfferCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
