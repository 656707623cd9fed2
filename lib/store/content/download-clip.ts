import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Clip } from '@/lib/services/content-source';
import { DownloadError, type DownloadErrorCode } from '@/lib/services/download-error';
import type { FileStore } from '@/lib/services/file-store';
import type { Services } from '@/lib/services/services';

import { getClipLocation, getClipPath, TEMPORARY_DIRECTORY } from './clip-location';
import { sendWithTimeout } from './request-timeout';

export type DownloadServices = Pick<Services, 'contentSource' | 'createId' | 'fileStore'>;

type RetryCounts = Partial<Record<DownloadErrorCode, number>>;

/** Any other failure is not retried. */
const RETRY_LIMITS: RetryCounts = { timeout: 2, checksumMismatch: 1 };

function createCacheEntry(clip: Clip): AudioCacheEntry {
  const { audioKey, bytes, sha256, durationMs, wordStartsMs } = clip;
  return { audioKey, localPath: getClipPath(clip), bytes, sha256, durationMs, wordStartsMs };
}

async function hasVerifiedFile(fileStore: FileStore, entry: AudioCacheEntry): Promise<boolean> {
  const location = getClipLocation(entry);
  if (!(await fileStore.hasFile(location))) return false;
  return (await fileStore.computeSha256(location)) === entry.sha256;
}

/** A write is not atomic on iOS, so the file gets its final path only after it is verified. */
async function storeContent(
  { createId, fileStore }: DownloadServices,
  entry: AudioCacheEntry,
  content: Uint8Array,
): Promise<void> {
  const temporaryFile = {
    ...TEMPORARY_DIRECTORY,
    path: `${TEMPORARY_DIRECTORY.path}/${createId()}`,
  };
  try {
    await fileStore.writeFile(temporaryFile, content);
    const sha256 = await fileStore.computeSha256(temporaryFile);
    if (sha256 !== entry.sha256) {
      const message = `Clip ${entry.audioKey} has sha256 ${sha256}. Expected ${entry.sha256}.`;
      throw new DownloadError('checksumMismatch', message);
    }
    await fileStore.moveFile(temporaryFile, getClipLocation(entry));
  } catch (cause) {
    await fileStore.deleteFile(temporaryFile);
    if (cause instanceof DownloadError) throw cause;
    throw new DownloadError('storageError', `Cannot write ${entry.localPath}.`, { cause });
  }
}

async function runWithRetries(
  runAttempt: (retryCounts: RetryCounts) => Promise<void>,
): Promise<void> {
  const retryCounts: RetryCounts = {};
  while (true) {
    try {
      return await runAttempt(retryCounts);
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      const retryCount = retryCounts[error.code] ?? 0;
      if (retryCount >= (RETRY_LIMITS[error.code] ?? 0)) throw error;
      retryCounts[error.code] = retryCount + 1;
    }
  }
}

/** Resolves once a verified copy of `clip` is in the audio directory. */
export async function downloadClip(
  services: DownloadServices,
  clip: Clip,
  signal: AbortSignal,
  onProgress: (byteCount: number) => void,
): Promise<AudioCacheEntry> {
  const entry = createCacheEntry(clip);
  // A concurrent or killed download can have stored the file without indexing it.
  if (await hasVerifiedFile(services.fileStore, entry)) return entry;

  await runWithRetries(async (retryCounts) => {
    // The URL is immutable, so the phone's HTTP cache or a proxy would repeat a corrupt response.
    const cacheBuster = retryCounts.checksumMismatch ? services.createId() : undefined;
    const content = await sendWithTimeout(
      (requestSignal) =>
        services.contentSource.getAudio(clip, requestSignal, onProgress, cacheBuster),
      signal,
    );
    await storeContent(services, entry, content);
  });
  return entry;
}
