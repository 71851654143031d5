import { darkColors, lightColors, toneColors, type ColorName } from './colors';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'accentText',
  'success',
  'danger',
  'info',
];
const BACKGROUND_COLORS: ColorName[] = ['background', 'surface', 'card'];
const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap(foreground =>
    BACKGROUND_COLORS.map(background => ({ foreground, background })),
  ),
  ...Object.values(toneColors),
  { foreground: 'textMuted', background: 'accentTint' },
  { foreground: 'onButton', background: 'button' },
  { foreground: 'onButton', background: 'danger' },
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives %s text a contrast of at least 4.5:1', (_name, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
