import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  size?: 'regular' | 'small';
  end?: ReactNode;
}

export function SectionTitle({
  title,
  size = 'regular',
  end,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={size === 'small' ? 'body' : 'title'}
        weight="semibold"
        style={styles.title}
      >
        {title}
      </Text>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});
