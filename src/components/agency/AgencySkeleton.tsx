import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../libs/theme';
import { Skeleton } from '../ui';

/** The shape of a screen that starts with an AgencyHeading. */
export function AgencySkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        <Skeleton width={68} height={68} borderRadius={radius.sheet} />
        <View style={styles.texts}>
          <Skeleton width="70%" height={24} />
          <Skeleton width={88} height={24} borderRadius={radius.pill} />
        </View>
      </View>
      <Skeleton height={120} borderRadius={radius.card} />
      <Skeleton height={200} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.sm },
});
