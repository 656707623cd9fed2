import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceAudioPlayer } from '@/lib/services/device/audio-player';
import type { DocumentPicker } from '@/lib/services/document-picker';
import type { Printer } from '@/lib/services/printer';
import type { Services } from '@/lib/services/services';
import type { ShareSheet } from '@/lib/services/share-sheet';

import { browserFileStore, writeBlob } from './browser-file-store';
import { browserMailer } from './browser-mailer';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createDownloadLink } from './download-link';

const browserDocumentPicker: DocumentPicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: async () => URL.revokeObjectURL(assets[0].uri),
    };
  },
};

/** A page cannot write a PDF, so this stores the HTML that a phone would print. */
const browserPrinter: Printer = {
  printToPdf: (html, destination) =>
    writeBlob(destination, new Blob([html], { type: 'text/html' })),
};

const browserShareSheet: ShareSheet = {
  async shareFile(location) {
    const link = await createDownloadLink(location);
    link.click();
  },
};

/** Returns replacements for the services that a browser lacks. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    // The device's own player, reading from the browser's file store.
    audioPlayer: createDeviceAudioPlayer(browserFileStore),
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    mailer: browserMailer,
    printer: browserPrinter,
    shareSheet: browserShareSheet,
  };
}
