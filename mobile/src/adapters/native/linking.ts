import { openSettings, openURL } from 'expo-linking';

import type { Linking } from '../system';

export const linking: Linking = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};
