import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../../libs/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
