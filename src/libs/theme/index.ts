export { toneColors } from './colors';
export type { ColorName, Tone } from './colors';
export { createStyles } from './createStyles';
export { opacities, radius, shadows, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Appearance } from './ThemeProvider';
export { fontFamilies, getTextStyle, MAX_FONT_SCALE } from './typography';
export type { FontWeight, TextVariant } from './typography';
