import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../document-picker';
import { deleteIfPresent } from './file-store';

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

    const file = new File(result.assets[0].uri);
    return {
      byteCount: file.size,
      readBytes: (offset, length) => readRange(file, offset, length),
      release: async () => deleteIfPresent(file),
    };
  },
};
