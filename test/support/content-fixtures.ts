import { createHash } from 'node:crypto';

import type { Clip, Manifest } from '@/lib/services/content-source';
import { selectCacheIndex } from '@/lib/store/content/content-slice';
import type { DownloadOptions } from '@/lib/store/content/download-clips';
import { downloadAllAudio, downloadMissingAudio } from '@/lib/store/content/download-thunks';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { createAppStore } from '@/lib/store/store';

import { createFakeServices } from './fake-services';

/** A test clip's content is its URL, which differs for each audioKey and revision. */
export function getClipContent({ url }: Pick<Clip, 'url'>) {
  return Buffer.from(url);
}

export function createClip(audioKey: string, revision = 1): Clip {
  const url = `/content/audio/${audioKey}?v=${revision}`;
  const content = getClipContent({ url });
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { audioKey, url, bytes: content.length, sha256, durationMs: 900, wordStartsMs: [0, 400] };
}

export function createManifest(audioKeys: string[]): Manifest {
  return { contentVersion: 'version-1', clips: audioKeys.map((audioKey) => createClip(audioKey)) };
}

/** Behaves as a request that never receives a response. */
export function waitForAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Launches a store on `services`, and returns it with shorthands for the download thunks. */
export async function launchDownloader(services) {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  const defaults = { signal: new AbortController().signal, onProgress: () => {} };
  return {
    store,
    downloadAll: (options: Partial<DownloadOptions> = {}) =>
      store.dispatch(downloadAllAudio({ ...defaults, ...options })),
    downloadKeys: (audioKeys: string[], options: Partial<DownloadOptions> = {}) =>
      store.dispatch(downloadMissingAudio(audioKeys, { ...defaults, ...options })),
    listCachedKeys: () => Object.keys(selectCacheIndex(store.getState())).sort(),
  };
}

/** Launches a downloader whose content source serves `audioKeys` through Jest mocks. */
export async function setUpDownloader(audioKeys: string[]) {
  const source = {
    getManifest: jest.fn(async (_signal) => createManifest(audioKeys)),
    getAudio: jest.fn(async (clip, _signal, _onProgress) => getClipContent(clip)),
    listRequestedKeys: () => source.getAudio.mock.calls.map(([clip]) => clip.audioKey),
  };
  const services = { ...createFakeServices(), contentSource: source };
  return { services, source, ...(await launchDownloader(services)) };
}
