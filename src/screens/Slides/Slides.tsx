import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageToggle } from '../../components/auth';
import { Button, Text, Touchable } from '../../components/ui';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { slidesSeen } from '../../store/preferences.slice';
import { PageIndicator } from './PageIndicator';
import { Slide, SLIDE_NAMES } from './Slide';
import { useSwipeGesture } from './useSwipeGesture';

const LAST_INDEX = SLIDE_NAMES.length - 1;

export function SlidesScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const slideName = SLIDE_NAMES[index] ?? SLIDE_NAMES[0];
  const isLast = index === LAST_INDEX;

  const showNext = (): void => setIndex(Math.min(index + 1, LAST_INDEX));
  const showPrevious = (): void => setIndex(Math.max(index - 1, 0));
  const finishSlides = (): void => void dispatch(slidesSeen());
  const swipeGesture = useSwipeGesture(showNext, showPrevious);
  useAndroidBack(index > 0, showPrevious);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={styles.grow}>
            <Animated.View
              key={slideName}
              entering={FadeIn}
              style={styles.grow}
            >
              <Slide name={slideName} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: insets.top }]}>
          <Touchable onPress={finishSlides} style={styles.skip}>
            <Text weight="semibold" color="onImage">
              {t('slides.skip')}
            </Text>
          </Touchable>
          <LanguageToggle />
        </View>
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <PageIndicator index={index} pageCount={SLIDE_NAMES.length} />
        <Button
          label={t(isLast ? 'slides.getStarted' : 'common:next')}
          onPress={isLast ? finishSlides : showNext}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  controls: {
    position: 'absolute',
    start: 20,
    end: 20,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  skip: { justifyContent: 'center', minWidth: sizes.touchTarget },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xl },
}));
