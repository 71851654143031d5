import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { opacities, radius, sizes, useTheme } from '../../../libs/theme';
import type { ColorName } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'filled' | 'primary' | 'onImage';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  plain: { foreground: 'text' },
  filled: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'onButton', background: 'button' },
  onImage: { foreground: 'onImage', background: 'imageOverlay' },
};

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: opacities.disabled },
});
