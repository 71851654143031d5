import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, which are 320 pt wide. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
