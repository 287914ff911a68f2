import { openSettings, openURL } from 'expo-linking';

export const externalLinks = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};
