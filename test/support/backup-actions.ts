import noop from 'lodash/noop';

import { createBackupFile, previewRestore, restoreBackup } from '@/lib/store/backup/backup-thunks';

import type { StoreApp } from './storage-actions';

export const IDLE_MONITOR = { signal: new AbortController().signal, onProgress: noop };

export async function createBackupText({ dispatch, services }: StoreApp) {
  const { location } = await dispatch(createBackupFile(IDLE_MONITOR));
  return services.fileStore.readText(location);
}

export function pickBackupFile({ services }: StoreApp, content: string | Uint8Array) {
  services.documentPicker.fileContent = content;
  return services.documentPicker.pickFile();
}

export async function previewBackup(app: StoreApp, content: string | Uint8Array) {
  return app.dispatch(previewRestore(await pickBackupFile(app, content), IDLE_MONITOR));
}

export async function restoreFromBackup(app: StoreApp, content: string | Uint8Array) {
  const preview = await previewBackup(app, content);
  await app.dispatch(restoreBackup(await pickBackupFile(app, content), preview, IDLE_MONITOR));
}
