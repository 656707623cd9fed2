import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged. Expo sets NODE_ENV to "production" whenever it bundles a release. */
export default function getConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be an https:// address, but it is "${apiUrl}".`,
    );
  }
  return config;
}
