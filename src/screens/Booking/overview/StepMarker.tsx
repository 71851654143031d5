import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../../libs/theme';
import type { StepState } from './statusSteps';

/** A marker with a `glyph` path is filled. */
const MARKERS: Record<StepState, { color: ColorName; glyph?: string }> = {
  done: { color: 'accent', glyph: 'M7 12.4l3.4 3.4L17 9' },
  cancelled: { color: 'danger', glyph: 'M8.5 8.5l7 7m0-7l-7 7' },
  current: { color: 'accent' },
  upcoming: { color: 'control' },
};

export function StepMarker({ state }: { state: StepState }): ReactElement {
  const { colors } = useTheme();
  const { glyph } = MARKERS[state];
  const color = colors[MARKERS[state].color];

  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Circle
        cx={12}
        cy={12}
        r={10}
        fill={glyph ? color : 'none'}
        stroke={color}
        strokeWidth={2}
      />
      {state === 'current' && <Circle cx={12} cy={12} r={4} fill={color} />}
      {glyph ? (
        <Path
          d={glyph}
          fill="none"
          stroke={colors.background}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
    </Svg>
  );
}
