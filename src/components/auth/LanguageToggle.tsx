import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../libs/i18n';
import {
  createStyles,
  fontFamilies,
  radius,
  sizes,
  spacing,
} from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { changeLocale } from '../../store/session.thunks';
import { Icon, Text, Touchable } from '../ui';

/** Switches to the other language, whose name it shows in that language's own font. */
export function LanguageToggle(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const otherLocale = useLocale().locale === 'en' ? 'ar' : 'en';

  return (
    <Touchable
      aria-label={t('otherLanguage')}
      accessibilityLanguage={otherLocale}
      onPress={() => dispatch(changeLocale(otherLocale))}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <Icon name="web" size={18} color="onImage" />
        <Text variant="subhead" color="onImage" style={styles[otherLocale]}>
          {t('otherLanguage')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.onImageMuted,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
  en: { fontFamily: fontFamilies.latin.medium, lineHeight: 20 },
  ar: { fontFamily: fontFamilies.arabic.medium, lineHeight: 24 },
}));
