import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolateText } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { IconCircle, Text, type IconName } from '../ui';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

/** A labelled value. It is selectable, so that it can be copied into a licence register. */
export function DetailRow({
  icon,
  label,
  value,
}: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <Text variant="footnote" color="textMuted">
          {label}
        </Text>
        <Text selectable weight="semibold">
          {isolateText(value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
