import uniq from 'lodash/uniq';

import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Manifest } from '@/lib/services/content-source';
import type { FileStore } from '@/lib/services/file-store';

import { selectSettings } from '../settings/settings-slice';
import { updateSettings } from '../settings/settings-thunks';
import type { AppThunk } from '../store';
import {
  AUDIO_DIRECTORY,
  getClipLocation,
  getClipPath,
  TEMPORARY_DIRECTORY,
} from './clip-location';
import {
  type CacheIndex,
  cacheIndexLoaded,
  clipsCached,
  clipsRemoved,
  selectCachedClip,
  selectCacheIndex,
  selectIsCacheIndexLoaded,
} from './content-slice';
import { sendWithTimeout } from './request-timeout';

function markPackIncomplete(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectSettings(getState()).downloadedAudio) return;
    await dispatch(updateSettings({ contentVersion: '', downloadedAudio: false }));
  };
}

function loadCacheIndex(): AppThunk<Promise<CacheIndex>> {
  return async (dispatch, getState, { storage }) => {
    if (!selectIsCacheIndexLoaded(getState())) {
      // The next download rebuilds an unreadable index from the files that are present.
      const entries = await storage.readAudioCache().catch(() => []);
      dispatch(cacheIndexLoaded(entries));
      if (entries.length === 0) await dispatch(markPackIncomplete());
    }
    return selectCacheIndex(getState());
  };
}

function saveCacheIndex(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage }) =>
    storage.writeAudioCache(Object.values(selectCacheIndex(getState())));
}

export function addCacheEntries(entries: AudioCacheEntry[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (entries.length === 0) return;
    dispatch(clipsCached(entries));
    await dispatch(saveCacheIndex());
  };
}

function removeCacheEntries(entries: AudioCacheEntry[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (entries.length === 0) return;
    dispatch(clipsRemoved(entries));
    await dispatch(markPackIncomplete());
    await dispatch(saveCacheIndex());
  };
}

async function listAudioPaths(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFileNames(AUDIO_DIRECTORY);
  return fileNames.map((fileName) => `${AUDIO_DIRECTORY.path}/${fileName}`);
}

/** Returns the distinct `audioKeys` that have no playable file. It makes no request and never rejects. */
export function findMissingAudio(audioKeys: string[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { fileStore, crashReporter }) => {
    const distinctKeys = uniq(audioKeys);
    const cacheIndex = await dispatch(loadCacheIndex());
    const entries = distinctKeys.flatMap((audioKey) => cacheIndex[audioKey] ?? []);
    try {
      const hasFiles = await Promise.all(
        entries.map((entry) => fileStore.hasFile(getClipLocation(entry))),
      );
      await dispatch(removeCacheEntries(entries.filter((_, index) => !hasFiles[index])));
    } catch (error) {
      // The index decides instead. If a file is absent after all, its playback tells the operator.
      crashReporter.reportError(error);
    }
    return distinctKeys.filter((audioKey) => !selectCachedClip(getState(), audioKey));
  };
}

/** Removes each entry whose file has disappeared, with one directory listing for the whole index. */
export function removeDanglingEntries(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const entries = Object.values(await dispatch(loadCacheIndex()));
    const paths = new Set(await listAudioPaths(fileStore));
    await dispatch(removeCacheEntries(entries.filter((entry) => !paths.has(entry.localPath))));
  };
}

/** Keeps a file that is only in `manifest`, since a download indexes its files in batches. */
function deleteReplacedFiles(manifest: Manifest): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileStore }) => {
    const paths = await listAudioPaths(fileStore);
    const referencedPaths = new Set([
      ...Object.values(selectCacheIndex(getState())).map((entry) => entry.localPath),
      ...manifest.clips.map(getClipPath),
    ]);
    for (const localPath of paths.filter((path) => !referencedPaths.has(path))) {
      await fileStore.deleteFile(getClipLocation({ localPath }));
    }
  };
}

export function fetchManifest(signal?: AbortSignal): AppThunk<Promise<Manifest>> {
  return (_dispatch, _getState, { contentSource }) =>
    sendWithTimeout((requestSignal) => contentSource.getManifest(requestSignal), signal);
}

/**
 * Reconciles the index with the audio directory, and returns the current manifest. It deletes replaced
 * clips, so it must not run during a session, which can still be playing one.
 */
export function checkContent(): AppThunk<Promise<Manifest>> {
  return async (dispatch) => {
    await dispatch(removeDanglingEntries());
    const manifest = await dispatch(fetchManifest());
    await dispatch(deleteReplacedFiles(manifest));
    return manifest;
  };
}

export function removeDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    await fileStore.deleteDirectory(AUDIO_DIRECTORY);
    await fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
    await dispatch(removeDanglingEntries());
  };
}
