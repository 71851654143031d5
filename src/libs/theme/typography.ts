import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type Script = 'latin' | 'arabic';

// Each file is named after its PostScript name, so one family name resolves on iOS and Android.
export const fontFamilies: Record<Script, Record<FontWeight, string>> = {
  latin: {
    regular: 'Barlow-Regular',
    medium: 'Barlow-Medium',
    semibold: 'Barlow-SemiBold',
    bold: 'Barlow-Bold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    semibold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
};

const typeScale = {
  largeTitle: { fontSize: 34, lineHeight: 41, weight: 'bold' },
  display: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 25, weight: 'semibold' },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  subhead: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 11, lineHeight: 14, weight: 'medium' },
  overline: { fontSize: 12, lineHeight: 16, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Text follows the system's size up to 200%. */
export const MAX_FONT_SCALE = 2;

const ARABIC_LINE_HEIGHT_RATIO = 1.6;

export function getTextStyle(
  script: Script,
  variant: TextVariant,
  weight: FontWeight = typeScale[variant].weight,
): TextStyle & { lineHeight: number } {
  const { fontSize, lineHeight } = typeScale[variant];
  const font = { fontFamily: fontFamilies[script][weight], fontSize };

  if (script === 'arabic') {
    return {
      ...font,
      lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO),
    };
  }
  if (variant === 'overline') {
    return {
      ...font,
      lineHeight,
      letterSpacing: 0.4,
      textTransform: 'uppercase',
    };
  }
  return { ...font, lineHeight };
}
