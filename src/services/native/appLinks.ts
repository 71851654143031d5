import { Linking } from 'react-native';
import type { AppLinks } from '../appLinks.service';

export const appLinks: AppLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
