import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createDeviceAudioPlayer } from './audio-player';
import { createHttpContentSource } from './content-source';
import { startCrashReporter } from './crash-reporter';
import { DeviceDatePicker } from './DeviceDatePicker';
import { documentPicker } from './document-picker';
import { fileStore } from './file-store';
import { mailer } from './mailer';
import { printer } from './printer';
import { shareSheet } from './share-sheet';

type DeviceConfig = { apiUrl: string; sentryDsn: string | undefined };

export function createDeviceServices({ apiUrl, sentryDsn }: DeviceConfig): Services {
  return {
    // First, so that it reports an error in the creation of another service.
    crashReporter: startCrashReporter(sentryDsn),
    audioPlayer: createDeviceAudioPlayer(fileStore),
    contentSource: createHttpContentSource(apiUrl),
    DatePicker: DeviceDatePicker,
    documentPicker,
    fileStore,
    keyValueStore: AsyncStorage,
    mailer,
    printer,
    shareSheet,
    createId: randomUUID,
  };
}
