import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { opacities, sizes, spacing, useTheme } from '../../../libs/theme';
import type { ColorName } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'outline'
  | 'subtle'
  | 'text'
  | 'danger'
  | 'dangerText'
  | 'onImage'
  | 'onImageOutline';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onButton', background: 'button' },
  outline: { foreground: 'text', border: 'text' },
  subtle: { foreground: 'text', border: 'border' },
  text: { foreground: 'accentText' },
  danger: { foreground: 'onButton', background: 'danger' },
  dangerText: { foreground: 'danger' },
  onImage: { foreground: 'imageBackground', background: 'onImage' },
  onImageOutline: { foreground: 'onImage', border: 'onImageMuted' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** A brand's mark in its own colors, shown where `icon` would be. */
  logo?: ReactElement;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  logo,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />
      )}
      {!isLoading && logo}
      <Text
        variant={isSmall ? 'subhead' : 'headline'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
  },
  small: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 14 },
  bordered: { borderWidth: 1 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
