import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '../../components/ui';
import { createStyles, radius, spacing } from '../../libs/theme';

interface StatisticTileProps {
  icon: IconName;
  label: string;
  value: string;
}

export function StatisticTile({
  icon,
  label,
  value,
}: StatisticTileProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Icon name={icon} color="accent" />
      <Text variant="title" weight="bold" style={styles.value}>
        {value}
      </Text>
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'flex-start',
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  value: { marginTop: spacing.sm },
}));
