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
