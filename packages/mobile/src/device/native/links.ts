import { Linking } from 'react-native';
import type { Links } from '../Links';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      onUrl(url)
    );
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
