import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';

import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';

/** Entries by `audioKey`. */
export type CacheIndex = Record<string, AudioCacheEntry>;

type ContentState = { isLoaded: boolean; cacheIndex: CacheIndex };

const initialState: ContentState = { isLoaded: false, cacheIndex: {} };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    // Of two overlapping reads, the later one must not replace entries that were added meanwhile.
    cacheIndexLoaded: (state, { payload: entries }: PayloadAction<AudioCacheEntry[]>) =>
      state.isLoaded ? state : { isLoaded: true, cacheIndex: keyBy(entries, 'audioKey') },
    clipsCached(state, { payload: entries }: PayloadAction<AudioCacheEntry[]>) {
      for (const entry of entries) state.cacheIndex[entry.audioKey] = entry;
    },
    clipsRemoved(state, { payload: entries }: PayloadAction<AudioCacheEntry[]>) {
      for (const entry of entries) delete state.cacheIndex[entry.audioKey];
    },
  },
  selectors: {
    selectIsCacheIndexLoaded: (state): boolean => state.isLoaded,
    selectCacheIndex: (state): CacheIndex => state.cacheIndex,
    /** Valid once `findMissingAudio` has loaded the index. */
    selectCachedClip: (state, audioKey: string): AudioCacheEntry | undefined =>
      state.cacheIndex[audioKey],
  },
});

export const { cacheIndexLoaded, clipsCached, clipsRemoved } = contentSlice.actions;
export const { selectCachedClip, selectCacheIndex, selectIsCacheIndexLoaded } =
  contentSlice.selectors;
