import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../libs/theme';
import { Card, Skeleton } from '../ui';

export function OfferCardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Skeleton width={40} height={40} borderRadius={radius.field} />
        <View style={styles.name}>
          <Skeleton width="70%" />
        </View>
        <Skeleton width={76} height={26} />
      </View>
      <Skeleton height={34} />
      <Skeleton height={34} />
      <Skeleton width="55%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
