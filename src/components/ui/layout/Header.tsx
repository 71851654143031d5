import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Logo from '../../../../assets/artwork/logo.svg';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';

interface HeaderProps {
  title: string;
  /** The start slot shows a back button, a close button or, with neither handler, the logo. */
  onBack?: () => void;
  onClose?: () => void;
  end?: ReactNode;
  /** Pass false when UnderlineTabs follow, because they draw their own divider. */
  hasDivider?: boolean;
}

export function Header({
  title,
  onBack,
  onClose,
  end,
  hasDivider = true,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');

  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <View style={styles.slot}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={28}
            label={t('back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            iconSize={26}
            label={t('close')}
            onPress={onClose}
          />
        )}
        {!onBack && !onClose && (
          <View aria-hidden style={styles.logo}>
            <Logo width={30} height={30} />
          </View>
        )}
      </View>
      <Text
        role="heading"
        variant="title"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.slot, styles.endSlot]}>{end}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  slot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
  },
  endSlot: { justifyContent: 'flex-end' },
  logo: { paddingHorizontal: spacing.sm },
  title: { flexShrink: 1 },
}));
