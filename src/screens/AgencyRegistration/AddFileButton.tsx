import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, Text, Touchable } from '../../components/ui';
import { createStyles, radius, spacing } from '../../libs/theme';

export function AddFileButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('agency');

  return (
    <Touchable
      aria-label={t('upload.add')}
      accessibilityHint={t('upload.formats')}
      onPress={onPress}
      style={styles.button}
    >
      <IconCircle icon="file-upload-outline" tone="accent" size={64} />
      <Text variant="headline" align="center" style={styles.label}>
        {t('upload.add')}
      </Text>
      <Text variant="footnote" color="textMuted" align="center">
        {t('upload.formats')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xxl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
  label: { marginTop: spacing.md },
}));
