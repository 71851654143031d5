import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../splashScreen.service';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
