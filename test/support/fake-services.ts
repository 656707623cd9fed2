import { basename } from 'node:path';

import uniqueId from 'lodash/uniqueId';

import { createFakeContentSource } from '@/dev/stand-ins/fake-content-source';
import type { FileLocation } from '@/lib/services/file-store';
import type { MailDraft } from '@/lib/services/mailer';
import type { Services } from '@/lib/services/services';

import { createFakeAudioPlayer } from './fake-audio-player';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = ReturnType<typeof createFakeServices>;

type FileSnapshot = { fileName: string; text: string };

/** Copies a file as it is handed over, since the app deletes exported files later. */
function createFileSnapshot(fileStore: FakeFileStore, location: FileLocation): FileSnapshot {
  return { fileName: basename(location.path), text: fileStore.readText(location) };
}

function createFakeMailer(fileStore: FakeFileStore) {
  const mailer = {
    hasAccount: true,
    drafts: [] as { subject: string; body: string; attachments: FileSnapshot[] }[],
    isAvailable: async () => mailer.hasAccount,
    async composeMail(draft: MailDraft) {
      if (!mailer.hasAccount) throw new Error('The device has no mail account.');
      const attachments = draft.attachments.map((file) => createFileSnapshot(fileStore, file));
      mailer.drafts.push({ ...draft, attachments });
    },
  };
  return mailer;
}

function createFakeShareSheet(fileStore: FakeFileStore) {
  const sharedFiles: (FileSnapshot & { mimeType: string })[] = [];
  return {
    sharedFiles,
    async shareFile(location: FileLocation, mimeType: string) {
      sharedFiles.push({ ...createFileSnapshot(fileStore, location), mimeType });
    },
  };
}

function createFakePrinter(fileStore: FakeFileStore) {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    async printToPdf(html: string, destination: FileLocation) {
      await fileStore.writeFile(destination, html);
      printedHtml.push(html);
    },
  };
}

function createFakeDocumentPicker() {
  const documentPicker = {
    /** The contents of the file that the operator picks, or null to cancel. */
    fileContent: null as string | Uint8Array | null,
    openFileCount: 0,
    async pickFile() {
      if (documentPicker.fileContent === null) return null;
      const content = new Uint8Array(Buffer.from(documentPicker.fileContent));
      documentPicker.openFileCount += 1;
      return {
        byteCount: content.length,
        readBytes: async (offset: number, length: number) => content.slice(offset, offset + length),
        async release() {
          documentPicker.openFileCount -= 1;
        },
      };
    },
  };
  return documentPicker;
}

function createFakeCrashReporter() {
  const errors: unknown[] = [];
  const failedAudioKeys: string[] = [];
  return {
    errors,
    failedAudioKeys,
    reportError: (error: unknown) => void errors.push(error),
    reportPlaybackFailure: (audioKey: string) => void failedAudioKeys.push(audioKey),
  };
}

/** Returns every service in memory, each with a record of what the app asked of it. */
export function createFakeServices() {
  const fileStore = createFakeFileStore();
  return {
    audioPlayer: createFakeAudioPlayer(fileStore),
    contentSource: createFakeContentSource(),
    crashReporter: createFakeCrashReporter(),
    DatePicker: FakeDatePicker,
    documentPicker: createFakeDocumentPicker(),
    fileStore,
    keyValueStore: createFakeKeyValueStore(),
    mailer: createFakeMailer(fileStore),
    printer: createFakePrinter(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    createId: () => uniqueId('id-'),
  } satisfies Services;
}
