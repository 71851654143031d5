const imageColors = {
  /** Text and icons over artwork, which is dark in both appearances. */
  onImage: '#FFFFFF',
  onImageMuted: 'rgba(255, 255, 255, 0.6)',
  imageBackground: '#1B1626',
  imageOverlay: 'rgba(20, 14, 30, 0.45)',
};

export const lightColors = {
  ...imageColors,
  background: '#FFFFFF',
  surface: '#F5F5F5',
  card: '#FFFFFF',
  border: '#E5E5EA',
  /** An inactive switch track or a sheet's handle. */
  control: '#C7C7CC',
  text: '#2A2A2A',
  textMuted: '#66666C',
  button: '#2A2A2A',
  onButton: '#FFFFFF',
  /** For graphics only. Text uses `accentText`, which has a 4.5:1 contrast. */
  accent: '#E4760F',
  accentText: '#A84F00',
  accentTint: '#FFF0E0',
  success: '#137547',
  successTint: '#E3F5EB',
  danger: '#C12A2A',
  dangerTint: '#FDEBEB',
  info: '#0A66C2',
  infoTint: '#E6F1FC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...imageColors,
  background: '#1B1B1D',
  surface: '#2A2A2A',
  card: '#242427',
  border: '#38383C',
  control: '#5A5A60',
  text: '#F4F4F5',
  textMuted: '#ABABB2',
  button: '#FFFFFF',
  onButton: '#1B1B1D',
  accent: '#FF9500',
  accentText: '#FFB04D',
  accentTint: '#3D2A12',
  success: '#5FD39A',
  successTint: '#16342A',
  danger: '#FF8A8A',
  dangerTint: '#42201F',
  info: '#6DB6FF',
  infoTint: '#172E46',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'danger' | 'info';

/** The foreground and background pair of each tinted element. */
export const toneColors: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'text', background: 'surface' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
};
