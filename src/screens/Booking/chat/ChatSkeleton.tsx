import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/ui';
import { radius, spacing } from '../../../libs/theme';

const BUBBLE_WIDTHS = ['62%', '48%', '74%', '56%'] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={56}
          borderRadius={radius.card}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
  own: { alignSelf: 'flex-end' },
});
