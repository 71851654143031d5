export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** The direction that the app was started with. */
  getDirection(): Direction;
  /** Takes effect after `restartApp`. */
  setDirection(direction: Direction): void;
}
