import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OptionCard, type IconName } from '../../components/ui';
import { spacing } from '../../libs/theme';

/** Above this text scale, a label no longer fits in half the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface OptionGridProps<Value> {
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGrid<Value extends string>({
  options,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const optionStyle =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullWidth : styles.halfWidth;

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(option => (
        <OptionCard
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
});
