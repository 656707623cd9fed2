import { getDocumentAsync } from 'expo-document-picker';
import { type File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../document-picker';
import type { FileLocation } from '../file-store';
import { fileStore, getFile, importFile } from './file-store';

/**
 * In a directory that each launch empties. iOS puts its copy in the temporary directory, where a kill
 * would leave it and where the system can delete it during the restore.
 */
const COPY_LOCATION: FileLocation = { directory: 'cache', path: 'DocumentPicker/picked-file' };

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  // `File.slice()` loads the whole file, while a handle reads only the range.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // There is no `type` filter, since file providers disagree on the MIME type of JSON Lines.
    // iOS always returns a copy, which would be left behind if it were copied again.
    const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    if (result.canceled) return null;

    await importFile(result.assets[0].uri, COPY_LOCATION);
    const file = getFile(COPY_LOCATION);
    return {
      byteCount: file.size,
      readBytes: (offset, length) => readRange(file, offset, length),
      release: () => fileStore.deleteFile(COPY_LOCATION),
    };
  },
};
