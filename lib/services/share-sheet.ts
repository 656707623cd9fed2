import type { FileLocation } from './file-store';

export type ShareSheet = {
  shareFile(location: FileLocation, mimeType: string): Promise<void>;
};
