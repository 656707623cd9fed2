import { isNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import type { AudioCacheEntry } from '@/lib/domain/records/audio-cache-entry';
import type { Clip } from '@/lib/services/content-source';
import type { FileLocation } from '@/lib/services/file-store';

export const AUDIO_DIRECTORY: FileLocation = { directory: 'document', path: 'audio' };

/** Holds each download until its checksum is verified. */
export const TEMPORARY_DIRECTORY: FileLocation = { directory: 'cache', path: 'downloads' };

/**
 * The hash gives a replacement its own file, so that the old clip stays playable meanwhile. iOS selects
 * a decoder by the extension.
 */
export function getClipPath({ audioKey, sha256 }: Clip): string {
  const extension = isNoiseAudioKey(audioKey) ? 'wav' : 'm4a';
  return `${AUDIO_DIRECTORY.path}/${audioKey}.${sha256.slice(0, 12)}.${extension}`;
}

export function getClipLocation({ localPath }: Pick<AudioCacheEntry, 'localPath'>): FileLocation {
  return { directory: AUDIO_DIRECTORY.directory, path: localPath };
}
