/** A 4 pt grid. Screens use `lg` at the edge and `md` between cards. */
export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  small: 8,
  field: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 56,
  field: 60,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.07)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;
