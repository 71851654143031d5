import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';

interface InfoRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  end?: ReactNode;
}

export function InfoRow({
  icon,
  title,
  description,
  tone,
  end,
}: InfoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <RowLabel
        label={title}
        description={description}
        variant="subhead"
        weight="semibold"
        style={styles.texts}
      />
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
