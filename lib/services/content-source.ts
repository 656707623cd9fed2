import type { components } from '@/lib/api/schema';

export type Clip = components['schemas']['Clip'];
export type Manifest = components['schemas']['Manifest'];

/** Each method makes one request, and rejects with a `DownloadError` if it fails or is aborted. */
export type ContentSource = {
  getManifest(signal: AbortSignal): Promise<Manifest>;
  /**
   * Calls `onProgress` with the count of bytes received so far. A unique `cacheBuster` makes the request
   * bypass every HTTP cache.
   */
  getAudio(
    clip: Clip,
    signal: AbortSignal,
    onProgress: (byteCount: number) => void,
    cacheBuster?: string,
  ): Promise<Uint8Array>;
};
