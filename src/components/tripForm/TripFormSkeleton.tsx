import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../libs/theme';
import { DestinationCardSkeleton } from '../trips/DestinationCard';
import { Skeleton } from '../ui';

export function TripFormSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <DestinationCardSkeleton />
      <Skeleton width="40%" height={20} style={styles.title} />
      <Skeleton height={sizes.field} borderRadius={radius.field} />
      <Skeleton height={sizes.field} borderRadius={radius.field} />
      <Skeleton height={sizes.field} borderRadius={radius.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
