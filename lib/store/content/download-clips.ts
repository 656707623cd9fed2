import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { isNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Clip } from '@/lib/services/content-source';

import { downloadClip, type DownloadServices } from './download-clip';

const DEFAULT_CONCURRENCY = 8;

export type DownloadProgress = {
  clipCount: number;
  totalClipCount: number;
  /** Includes the received part of each unfinished clip. */
  byteCount: number;
  totalByteCount: number;
};

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
  concurrency?: number;
};

/**
 * Downloads the speech of `clips`, then the loops, which a session can run without. The first failure
 * aborts the other requests. The promise settles only after the last call to `onClipStored`.
 */
export async function downloadClips(
  services: DownloadServices,
  clips: Clip[],
  { signal: cancelSignal, onProgress, concurrency = DEFAULT_CONCURRENCY }: DownloadOptions,
  onClipStored: (entry: AudioCacheEntry) => void,
): Promise<void> {
  const [loops, speechClips] = partition(clips, (clip) => isNoiseAudioKey(clip.audioKey));
  const failureController = new AbortController();
  const signal = AbortSignal.any([cancelSignal, failureController.signal]);
  const progress: DownloadProgress = {
    clipCount: 0,
    totalClipCount: clips.length,
    byteCount: 0,
    totalByteCount: sumBy(clips, 'bytes'),
  };

  async function downloadWithProgress(clip: Clip): Promise<void> {
    let reportedByteCount = 0;
    function reportProgress(receivedByteCount: number): void {
      // A retry restarts from zero, and the progress bar must not move backward.
      const byteCount = clamp(receivedByteCount, reportedByteCount, clip.bytes);
      progress.byteCount += byteCount - reportedByteCount;
      reportedByteCount = byteCount;
      if (!signal.aborted) onProgress({ ...progress });
    }

    onClipStored(await downloadClip(services, clip, signal, reportProgress));
    progress.clipCount += 1;
    reportProgress(clip.bytes);
  }

  async function runWorker(queue: Clip[]): Promise<void> {
    for (let clip = queue.shift(); clip && !signal.aborted; clip = queue.shift()) {
      await downloadWithProgress(clip).catch((error: unknown) => failureController.abort(error));
    }
  }

  onProgress({ ...progress });
  await Promise.all(times(concurrency, () => runWorker(speechClips)));
  // Loops are large. On a slow link they would all time out if they shared the bandwidth.
  await runWorker(loops);
  // The abort reason is the first failure, or the cancellation.
  signal.throwIfAborted();
}
