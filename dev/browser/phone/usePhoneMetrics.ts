import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_WIDTH = 375;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** The frame and safe-area insets of an iPhone as wide as the window. */
export function usePhoneMetrics(): Metrics {
  const { width, height } = useWindowDimensions();
  return useMemo(
    () => ({
      frame: { x: 0, y: 0, width, height },
      insets:
        width >= MIN_NOTCHED_PHONE_WIDTH
          ? NOTCHED_PHONE_INSETS
          : HOME_BUTTON_PHONE_INSETS,
    }),
    [width, height],
  );
}
