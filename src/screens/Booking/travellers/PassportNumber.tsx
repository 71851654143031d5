import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePartyRole } from '../../../components/bookings';
import { maskPassportNumber } from '../../../components/passports';
import { Icon, Text, Touchable } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../libs/theme';
import { CopyButton } from '../CopyButton';

export function PassportNumber({ number }: { number: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('passports');
  const role = usePartyRole();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.box}>
      <Touchable
        aria-label={isRevealed ? t('hideNumber', { number }) : t('showNumber')}
        onPress={() => setIsRevealed(!isRevealed)}
        style={styles.toggle}
      >
        <View style={styles.texts}>
          <Text variant="footnote" color="textMuted">
            {t('fields.number')}
          </Text>
          <Text variant="headline" isLtr isTabular style={styles.number}>
            {isRevealed ? number : maskPassportNumber(number)}
          </Text>
        </View>
        <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} size={22} />
      </Touchable>
      {role === 'agent' && (
        <CopyButton name={t('fields.number')} text={number} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  number: { letterSpacing: 1.5 },
}));
