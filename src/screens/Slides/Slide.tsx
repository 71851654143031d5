import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DestinationArtwork } from '../../components/trips/DestinationArtwork';
import { Text } from '../../components/ui';
import { sizes, spacing } from '../../libs/theme';
import { BookingIllustration } from './BookingIllustration';
import { OffersIllustration } from './OffersIllustration';
import { TripIllustration } from './TripIllustration';

export const SLIDE_NAMES = ['post', 'compete', 'book'] as const;

const SLIDES = {
  post: { airportCode: 'MLE', Illustration: TripIllustration },
  compete: { airportCode: 'GVA', Illustration: OffersIllustration },
  book: { airportCode: 'IST', Illustration: BookingIllustration },
};

export function Slide({ name }: { name: keyof typeof SLIDES }): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { airportCode, Illustration } = SLIDES[name];

  return (
    <>
      <View
        aria-hidden
        style={[styles.picture, { paddingTop: insets.top + sizes.button }]}
      >
        <DestinationArtwork
          airportCode={airportCode}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.illustration}>
          <Illustration />
        </View>
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="display" align="center">
          {t(`slides.${name}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`slides.${name}.message`)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.xl,
    borderBottomStartRadius: spacing.xxl,
    borderBottomEndRadius: spacing.xxl,
  },
  illustration: { gap: spacing.sm, width: '100%', maxWidth: 360 },
  // The minimum height keeps the picture's size the same from slide to slide.
  texts: {
    gap: spacing.sm,
    minHeight: 164,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
