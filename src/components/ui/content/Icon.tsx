import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../../libs/i18n';
import { useTheme } from '../../../libs/theme';
import type { ColorName } from '../../../libs/theme';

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
}

/** A decorative icon: screen readers skip it, so its control or row carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLocale();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && DIRECTIONAL_ICONS.has(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
