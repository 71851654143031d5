import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { OfferWarning } from '../../types/api.generated';
import { IconLine } from './IconLine';

export function OfferWarnings({
  warnings,
}: {
  warnings: OfferWarning[];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('offers');

  if (warnings.length === 0) {
    return null;
  }
  return (
    <View style={styles.warnings}>
      {warnings.map(warning => (
        <IconLine
          key={warning}
          icon="alert-outline"
          iconColor="accentText"
          textColor="accentText"
          text={t(`warning.${warning}`)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  warnings: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.accentTint,
  },
}));
