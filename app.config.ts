import type { ConfigContext } from 'expo/config';

/** Stricter than `URL.parse`, which accepts "https:host" and spaces that the HTTP client does not. */
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/** Returns app.json unchanged. Expo sets NODE_ENV to "production" whenever it bundles a release. */
export default function getConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be an https:// address, but it is "${apiUrl}".`,
    );
  }
  return config;
}
