import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { useLocale } from '../../../libs/i18n';
import { getTextStyle, MAX_FONT_SCALE, useTheme } from '../../../libs/theme';
import type { ColorName, TextVariant } from '../../../libs/theme';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS = new Set<IconName>([
  'airplane',
  'airplane-landing',
  'airplane-takeoff',
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'open-in-new',
  'send',
  'send-outline',
  'sort-variant',
  'undo',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the line height of this text variant, to align with the first line of a paragraph. */
  alignWith?: TextVariant;
}

/** A decorative icon: screen readers skip it, so its control or row carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
  alignWith,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  // Unlike text, an icon's line height does not follow the system's text size.
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const lineHeight =
    alignWith &&
    getTextStyle(isRtl ? 'arabic' : 'latin', alignWith).lineHeight * fontScale;

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[
        { lineHeight },
        isRtl && DIRECTIONAL_ICONS.has(name) && styles.mirrored,
      ]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
