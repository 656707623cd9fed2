import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Clip } from '@/lib/services/content-source';
import { DownloadError } from '@/lib/services/download-error';

import { updateSettings } from '../settings/settings-thunks';
import type { AppThunk } from '../store';
import { selectCacheIndex } from './content-slice';
import {
  addCacheEntries,
  fetchManifest,
  findMissingAudio,
  removeDanglingEntries,
} from './content-thunks';
import { downloadClips, type DownloadOptions } from './download-clips';
import { listPendingClips } from './pack-status';

/** Each batch is one store update and one write of the whole index. */
export const INDEX_BATCH_SIZE = 200;

function cacheClips(clips: Clip[], options: DownloadOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const batch: AudioCacheEntry[] = [];
    const flushBatch = (): Promise<void> => dispatch(addCacheEntries(batch.splice(0)));
    try {
      await downloadClips(services, clips, options, (entry) => {
        batch.push(entry);
        if (batch.length === INDEX_BATCH_SIZE) void flushBatch();
      });
    } finally {
      await flushBatch();
    }
  };
}

/** Downloads the clips for `audioKeys` that are not cached. A cached clip counts even if outdated. */
export function downloadMissingAudio(
  audioKeys: string[],
  options: DownloadOptions,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const missingKeys = new Set(await dispatch(findMissingAudio(audioKeys)));
    if (missingKeys.size === 0) return;

    const manifest = await dispatch(fetchManifest(options.signal));
    const clips = manifest.clips.filter((clip) => missingKeys.has(clip.audioKey));
    await dispatch(cacheClips(clips, options));
    if (clips.length < missingKeys.size) {
      const message = `The manifest has ${clips.length} of ${missingKeys.size} requested clips.`;
      throw new DownloadError('clipNotPublished', message);
    }
  };
}

/** Downloads each clip in the manifest that is not cached or has changed. */
export function downloadAllAudio(options: DownloadOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(removeDanglingEntries());
    const manifest = await dispatch(fetchManifest(options.signal));
    if (manifest.clips.length === 0) {
      throw new DownloadError('clipNotPublished', 'The manifest has no clips.');
    }

    await dispatch(cacheClips(listPendingClips(selectCacheIndex(getState()), manifest), options));
    await dispatch(
      updateSettings({ contentVersion: manifest.contentVersion, downloadedAudio: true }),
    );
  };
}
