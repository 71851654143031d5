import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../libs/theme';

/** Darkens the start and bottom edges of artwork, where text sits. */
export function Scrim(): ReactElement {
  const { colors } = useTheme();
  const startGradientId = useId();
  const bottomGradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={startGradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop
            offset={0}
            stopColor={colors.imageBackground}
            stopOpacity={0.72}
          />
          <Stop
            offset={0.3}
            stopColor={colors.imageBackground}
            stopOpacity={0.45}
          />
          <Stop
            offset={0.6}
            stopColor={colors.imageBackground}
            stopOpacity={0}
          />
        </LinearGradient>
        <LinearGradient id={bottomGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0.6}
            stopColor={colors.imageBackground}
            stopOpacity={0}
          />
          <Stop
            offset={1}
            stopColor={colors.imageBackground}
            stopOpacity={0.7}
          />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${startGradientId})`} />
      <Rect width="100%" height="100%" fill={`url(#${bottomGradientId})`} />
    </Svg>
  );
}
