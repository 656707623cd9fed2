import type { FileLocation, FileStore } from '@/lib/services/file-store';

/** Every file that holds student records (CSV, PDF and backup) is written here and nowhere else. */
const EXPORT_DIRECTORY: FileLocation = { directory: 'cache', path: 'exports' };

export function getExportLocation(fileName: string): FileLocation {
  return { ...EXPORT_DIRECTORY, path: `${EXPORT_DIRECTORY.path}/${fileName}` };
}

export function deleteExportFiles(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(EXPORT_DIRECTORY);
}
