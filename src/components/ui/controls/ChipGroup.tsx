import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';

interface ChipGroupProps {
  /** Lays the chips out as one full-width row that scrolls sideways, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  isScrollable = false,
  children,
}: ChipGroupProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
