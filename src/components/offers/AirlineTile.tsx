import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../libs/theme';
import { Text } from '../ui';

export function AirlineTile({ airline }: { airline: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="caption" weight="bold" numberOfLines={1}>
        {airline}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 30,
    maxWidth: 48,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
}));
