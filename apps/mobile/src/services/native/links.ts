import { Linking, Share } from 'react-native';

import type { LinkService } from '../device-services';

export const links: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async shareUrl({ message, url }) {
    // Android ignores the `url` field of `Share.share`.
    await Share.share({ message: `${message} ${url}` });
  },
};
