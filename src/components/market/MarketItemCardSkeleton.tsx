import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../libs/theme';
import { Card, Skeleton } from '../ui';

export function MarketItemCardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={130} height={24} />
        <Skeleton width={80} height={24} borderRadius={radius.pill} />
      </View>
      <Skeleton width="35%" height={10} />
      <Skeleton width="65%" height={14} />
      <View style={styles.row}>
        <Skeleton width={120} height={24} borderRadius={radius.pill} />
        <Skeleton width={96} height={36} borderRadius={radius.pill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
