import type { LayoutDirection } from '../../../src/services/layoutDirection.service';
import { DIRECTION_KEY } from '../storageKeys';

export function createLayoutDirection(): LayoutDirection {
  const initialDirection =
    localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
  return {
    getDirection: () => initialDirection,
    setDirection: direction => localStorage.setItem(DIRECTION_KEY, direction),
  };
}
