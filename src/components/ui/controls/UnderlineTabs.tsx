import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsCompactWindow } from '../../../libs/hooks/useIsCompactWindow';
import { createStyles, radius, sizes, spacing } from '../../../libs/theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface Tab<Value> {
  value: Value;
  label: string;
  /** Marks unread content. Describe it in `accessibilityLabel` too. */
  hasDot?: boolean;
  accessibilityLabel?: string;
}

interface UnderlineTabsProps<Value> {
  tabs: readonly Tab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.accessibilityLabel}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={isCompact ? styles.compactTouchTarget : styles.touchTarget}
            >
              <View style={[styles.tab, isSelected && styles.selected]}>
                <Text
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'accentText' : 'textMuted'}
                >
                  {tab.label}
                </Text>
                {tab.hasDot && <View style={styles.dot} />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { paddingHorizontal: spacing.sm },
  touchTarget: { paddingHorizontal: spacing.md },
  compactTouchTarget: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
  dot: {
    width: 8,
    height: 8,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
