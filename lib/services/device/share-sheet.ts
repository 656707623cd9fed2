import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../share-sheet';
import { getFile } from './file-store';

export const shareSheet: ShareSheet = {
  shareFile: async (location, mimeType) => shareAsync(getFile(location).uri, { mimeType }),
};
