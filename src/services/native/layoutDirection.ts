import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../layoutDirection.service';

export const layoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setDirection(direction) {
    // allowRTL(false) keeps English left to right on an Arabic device.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
