import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfferCardSkeleton } from '../../components/offers';
import { Skeleton } from '../../components/ui';
import { radius, spacing } from '../../libs/theme';

const STEP_COUNT = 4;

export function SectionSkeleton(): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.timeline}>
        {Array.from({ length: STEP_COUNT }, (_value, index) => (
          <View key={index} style={styles.step}>
            <Skeleton width={24} height={24} borderRadius={radius.pill} />
            <Skeleton width="65%" height={12} />
          </View>
        ))}
      </View>
      <Skeleton height={176} borderRadius={radius.card} />
      <OfferCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
  timeline: { flexDirection: 'row', marginBottom: spacing.xs },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
