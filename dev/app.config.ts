import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.json';

/** The root configuration without its native build settings, and with the browser as a platform. */
const config: ExpoConfig = {
  ...(rootConfig.expo as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  // A symbolic link, since Expo Go requests the icon by a URL path, which cannot contain "..".
  icon: './icon.png',
  web: { favicon: './icon.png' },
  android: undefined,
  plugins: [],
};

export default config;
