import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/ui';
import { radius, spacing } from '../../libs/theme';

const BLOCK_HEIGHTS = [48, 176, 200, 68];

export function SectionSkeleton(): ReactElement {
  return (
    <View style={styles.section}>
      {BLOCK_HEIGHTS.map(height => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
