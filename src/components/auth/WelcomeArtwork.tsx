import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import WelcomeImage from '../../../assets/artwork/welcome.svg';
import { useLocale } from '../../libs/i18n';

/** The image down to just below the skyline. The rest of it is plain `imageBackground`. */
const SKYLINE_VIEW_BOX = '0 0 390 520';

/** Fills its parent with the skyline at the bottom edge. Memoized, because forms render per keystroke. */
export const WelcomeArtwork = memo(function SkylineArtwork() {
  const { isRtl } = useLocale();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, isRtl && styles.mirrored]}
    >
      <WelcomeImage
        width="100%"
        height="100%"
        viewBox={SKYLINE_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
      />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
