import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../libs/i18n';
import {
  getTextStyle,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../libs/theme';
import { Icon, Text, type IconName } from '../ui';

interface IconLineProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  textColor?: ColorName;
  variant?: TextVariant;
}

/** A small icon followed by one fact. */
export function IconLine({
  icon,
  text,
  iconColor,
  textColor,
  variant = 'footnote',
}: IconLineProps): ReactElement {
  const { isRtl } = useLocale();
  const { lineHeight } = getTextStyle(isRtl ? 'arabic' : 'latin', variant);

  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} color={iconColor} />
      </View>
      <Text variant={variant} color={textColor} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
