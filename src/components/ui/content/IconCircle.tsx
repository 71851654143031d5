import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, toneColors, useTheme } from '../../../libs/theme';
import type { Tone } from '../../../libs/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 40,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={tone === 'accent' ? 'accent' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
