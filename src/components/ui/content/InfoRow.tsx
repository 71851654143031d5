import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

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
      <View style={styles.texts}>
        <Text variant="subhead" weight="semibold">
          {title}
        </Text>
        {description ? (
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
