import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useLocale } from '../../libs/i18n';

const MIN_SWIPE_DISTANCE = 24;

/** A horizontal swipe. Towards the layout's start edge is forward. */
export function useSwipeGesture(
  onForward: () => void,
  onBackward: () => void,
): PanGesture {
  const { isRtl } = useLocale();

  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      if (isForward) {
        onForward();
      } else {
        onBackward();
      }
    });
}
