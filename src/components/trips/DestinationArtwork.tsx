import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import Coast from '../../../assets/artwork/destination-coast.svg';
import Desert from '../../../assets/artwork/destination-desert.svg';
import Mountains from '../../../assets/artwork/destination-mountains.svg';
import OldTown from '../../../assets/artwork/destination-old-town.svg';
import Riverside from '../../../assets/artwork/destination-riverside.svg';
import Skyline from '../../../assets/artwork/destination-skyline.svg';
import { useLocale } from '../../libs/i18n';
import { createStyles } from '../../libs/theme';
import { getScene } from './destinationScenes';
import { Scrim } from './Scrim';

/** Trims the ground of the 390 × 240 scenes, so that a low card keeps their peaks and spires. */
const SCENE_VIEW_BOX = '0 0 390 220';

const SCENE_IMAGES = {
  coast: Coast,
  desert: Desert,
  mountains: Mountains,
  oldTown: OldTown,
  riverside: Riverside,
  skyline: Skyline,
};

interface BackgroundProps {
  airportCode: string;
  hasScrim: boolean;
}

// Memoized because a scene has dozens of SVG nodes, and its parent often holds a countdown.
const Background = memo(function SceneBackground({
  airportCode,
  hasScrim,
}: BackgroundProps) {
  const styles = useStyles();
  const { isRtl } = useLocale();
  const SceneImage = SCENE_IMAGES[getScene(airportCode)];

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, isRtl && styles.mirrored]}
    >
      <SceneImage
        width="100%"
        height="100%"
        viewBox={SCENE_VIEW_BOX}
        preserveAspectRatio="xMaxYMax slice"
      />
      {hasScrim && <Scrim />}
    </View>
  );
});

interface DestinationArtworkProps {
  airportCode: string;
  /** Content drawn over the artwork, which then gets a scrim. Use the `onImage` color. */
  children?: ReactNode;
  /** Text at the top of a small tile needs none, because every sky starts dark. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DestinationArtwork({
  airportCode,
  children,
  hasScrim = Boolean(children),
  style,
}: DestinationArtworkProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Background airportCode={airportCode} hasScrim={hasScrim} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.imageBackground },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
