import { Asset } from 'expo-asset';

import { createDevServices } from '@/dev/dev-services';
import { createDeviceServices } from '@/lib/services/device/device-services';

jest.mock('expo-audio', () => jest.requireActual('@/test/support/expo-mocks/expo-audio'));
jest.mock('@/lib/services/device/device-services', () => ({ createDeviceServices: jest.fn() }));

it("finds the API on Metro's computer without Expo Go's manifest", () => {
  const asset = Asset.fromURI('http://192.0.2.7:8081/assets/?unstable_path=icon.png');
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);

  createDevServices();

  expect(createDeviceServices).toHaveBeenCalledWith({ apiUrl: 'http://192.0.2.7:8000' });
});
