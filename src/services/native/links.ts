import { Linking } from 'react-native';
import type { LinkService } from '../links';

export const links: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
