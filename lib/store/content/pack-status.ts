import sumBy from 'lodash/sumBy';

import type { Clip, Manifest } from '@/lib/services/content-source';

import type { CacheIndex } from './content-slice';

export type PackState = 'empty' | 'partial' | 'outdated' | 'complete';
export type ClipTotals = { clipCount: number; byteCount: number };
export type PackStatus = { state: PackState; cached: ClipTotals; pending: ClipTotals };

/** Returns the clips that are not cached or have changed. */
export function listPendingClips(cacheIndex: CacheIndex, manifest: Manifest): Clip[] {
  return manifest.clips.filter((clip) => cacheIndex[clip.audioKey]?.sha256 !== clip.sha256);
}

function sumClips(clips: { bytes: number }[]): ClipTotals {
  return { clipCount: clips.length, byteCount: sumBy(clips, 'bytes') };
}

/** `manifest` is null while it is unknown. `downloadedAudio` records a completed Download all. */
export function getPackStatus(
  cacheIndex: CacheIndex,
  manifest: Manifest | null,
  downloadedAudio: boolean,
): PackStatus {
  const cached = sumClips(Object.values(cacheIndex));
  const pending = sumClips(manifest ? listPendingClips(cacheIndex, manifest) : []);

  function getPackState(): PackState {
    if (cached.clipCount === 0) return 'empty';
    if (pending.clipCount > 0) return downloadedAudio ? 'outdated' : 'partial';
    const hasPublishedClips = manifest !== null && manifest.clips.length > 0;
    return downloadedAudio || hasPublishedClips ? 'complete' : 'partial';
  }

  return { state: getPackState(), cached, pending };
}
