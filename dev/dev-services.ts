import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/device/device-services';
import type { Services } from '@/lib/services/services';

import { createBrowserStandIns } from './stand-ins/browser-stand-ins';
import {
  createFakeContentSource,
  FAKE_CONTENT_MODES,
  type FakeContentMode,
} from './stand-ins/fake-content-source';

const API_PORT = 8000;
const IS_BROWSER = Platform.OS === 'web';

/**
 * `npm run dev` serves the API from the same computer as Metro. An asset's URL names that computer in
 * Expo Go and in a development build, whereas only Expo Go has `Constants.expoConfig.hostUri`.
 */
function getLocalApiUrl(): string {
  const metroUrl = IS_BROWSER
    ? window.location.href
    : Asset.fromModule(require('@/assets/images/icon.png')).uri;
  return `http://${new URL(metroUrl).hostname}:${API_PORT}`;
}

function parseFakeContentMode(value: string): FakeContentMode {
  const mode = FAKE_CONTENT_MODES.find((candidate) => candidate === value);
  if (mode) return mode;
  throw new Error(
    `EXPO_PUBLIC_FAKE_CONTENT is "${value}". Expected one of: ${FAKE_CONTENT_MODES.join(', ')}.`,
  );
}

export function createDevServices(): Services {
  const services = createDeviceServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL || getLocalApiUrl(),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  const fakeContentMode = process.env.EXPO_PUBLIC_FAKE_CONTENT;
  if (fakeContentMode) {
    services.contentSource = createFakeContentSource(parseFakeContentMode(fakeContentMode));
  }
  return IS_BROWSER ? { ...services, ...createBrowserStandIns() } : services;
}
