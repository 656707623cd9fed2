import type { AudioPlayer } from './audio-player';
import type { ContentSource } from './content-source';
import type { CrashReporter } from './crash-reporter';
import type { DatePicker } from './date-picker';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { Mailer } from './mailer';
import type { Printer } from './printer';
import type { ShareSheet } from './share-sheet';

/** Everything that the app needs from the device. An entry point hands it in. */
export type Services = {
  audioPlayer: AudioPlayer;
  contentSource: ContentSource;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  mailer: Mailer;
  printer: Printer;
  shareSheet: ShareSheet;
  /** Returns a random UUID. */
  createId(): string;
};
