import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../libs/theme';
import { Card, Skeleton } from '../ui';

/** The shape of a card in a reviewer's list. */
export function SummaryCardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={40} height={40} borderRadius={radius.field} />
        <View style={styles.texts}>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={12} />
        </View>
      </View>
      <Skeleton width={88} height={24} borderRadius={radius.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
