import type { FileLocation, FileStore } from '@/lib/services/file-store';

/** Every file that holds student records (CSV, PDF and backup) is written here and nowhere else. */
const EXPORT_DIRECTORY: FileLocation = { directory: 'cache', path: 'exports' };

/** A kill during a restore or a print leaves a copy of student records in Expo's own directories. */
const TEMPORARY_DIRECTORIES: FileLocation[] = [
  { directory: 'cache', path: 'DocumentPicker' },
  { directory: 'cache', path: 'Print' },
];

export function getExportLocation(fileName: string): FileLocation {
  return { ...EXPORT_DIRECTORY, path: `${EXPORT_DIRECTORY.path}/${fileName}` };
}

export async function deleteExportFiles(fileStore: FileStore): Promise<void> {
  const directories = [EXPORT_DIRECTORY, ...TEMPORARY_DIRECTORIES];
  await Promise.all(directories.map((directory) => fileStore.deleteDirectory(directory)));
}
