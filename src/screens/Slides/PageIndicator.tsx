import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../libs/theme';

interface PageIndicatorProps {
  index: number;
  pageCount: number;
}

export function PageIndicator({
  index,
  pageCount,
}: PageIndicatorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('components');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', {
        stepNumber: index + 1,
        stepCount: pageCount,
      })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_value, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index && styles.current]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  current: { width: 24, backgroundColor: colors.accent },
}));
