import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import FlightImage from '../../../assets/artwork/welcome-flight.svg';
import SkylineImage from '../../../assets/artwork/welcome.svg';
import { useLocale } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';

/** Ends on the ground, whose colour is `imageBackground`. */
const FULL_VIEW_BOX = '0 0 390 520';
/** Ends on the lighter dunes, against which a dark card's edge is visible. */
const CROPPED_VIEW_BOX = '0 0 390 488';
const SCRIM_HEIGHT = 110;

interface WelcomeArtworkProps {
  /** Omits the plane, which a tall card would move under the status bar. */
  isBehindCard?: boolean;
}

/** Fills its parent, with the skyline at the bottom. Memoized, because forms render per keystroke. */
export const WelcomeArtwork = memo(function SkylineArtwork({
  isBehindCard = false,
}: WelcomeArtworkProps) {
  const { isRtl } = useLocale();
  const imageProps = {
    width: '100%',
    height: '100%',
    viewBox: isBehindCard ? CROPPED_VIEW_BOX : FULL_VIEW_BOX,
    preserveAspectRatio: 'xMidYMax slice',
  };

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, isRtl && styles.mirrored]}
    >
      <SkylineImage {...imageProps} />
      <View style={StyleSheet.absoluteFill}>
        {isBehindCard ? <StatusBarScrim /> : <FlightImage {...imageProps} />}
      </View>
    </View>
  );
});

function StatusBarScrim(): ReactElement {
  const color = useTheme().colors.imageBackground;
  const gradientId = useId();

  return (
    <Svg width="100%" height={SCRIM_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.7} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
