import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';

import { AUDIO_CACHE_KEY } from './storage-keys';
import type { ValueStore } from './value-store';

/** An invalid index reads as empty, since its clips can be downloaded again. */
export async function readAudioCache(store: ValueStore): Promise<AudioCacheEntry[]> {
  const { status, value: entries = [] } = await store.peekValue(AUDIO_CACHE_KEY);
  if (status === 'failed') throw new Error(`Cannot read key "${AUDIO_CACHE_KEY.name}".`);
  return entries;
}

export function writeAudioCache(store: ValueStore, entries: AudioCacheEntry[]): Promise<void> {
  return store.writeValue(AUDIO_CACHE_KEY, entries);
}
