import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../libs/theme';
import { Skeleton } from '../ui';

/** The shape of a screen with a MarketItemBanner, flights and terms. */
export function OfferScreenSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.field} borderRadius={0} />
      <View style={styles.content}>
        <Skeleton width={90} height={22} />
        <Skeleton height={180} borderRadius={radius.card} />
        <Skeleton width={70} height={22} />
        <Skeleton height={sizes.field} borderRadius={radius.field} />
        <Skeleton width={100} height={22} />
        <Skeleton height={sizes.field} borderRadius={radius.field} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
