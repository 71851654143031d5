import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../libs/theme';
import { Skeleton } from '../ui';

const FIELD_COUNT = 6;

export function PassportFormSkeleton(): ReactElement {
  return (
    <View style={styles.form}>
      <Skeleton width="55%" height={28} />
      <Skeleton width="85%" />
      {Array.from({ length: FIELD_COUNT }, (_value, index) => (
        <Skeleton
          key={index}
          height={sizes.field}
          borderRadius={radius.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.lg },
});
