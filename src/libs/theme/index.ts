export { toneColors } from './colors';
export type { ColorName, Colors, Tone } from './colors';
export { createStyles } from './createStyles';
export { opacities, radius, shadows, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Appearance, Theme } from './ThemeProvider';
export { fontFamilies, getTextStyle } from './typography';
export type { FontWeight, Script, TextVariant } from './typography';
