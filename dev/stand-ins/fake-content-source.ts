import { sha256 } from 'js-sha256';
import once from 'lodash/once';

import { getLevelExercises, getLevels } from '@/data/catalog';
import { CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import { getNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import { NOISE_TYPES } from '@/lib/domain/records/settings';
import type { Clip, ContentSource, Manifest } from '@/lib/services/content-source';
import { DownloadError } from '@/lib/services/download-error';

// Base64 of a two-second tone (M4A) and of a quarter second of white noise (WAV).
import fakeAudio from './fake-audio.json';

export const FAKE_CONTENT_MODES = ['ok', 'delay', 'failure', 'bad-checksum'] as const;
export const FAKE_CLIP_DURATION_MS = 2000;
export const FAKE_RESPONSE_DELAY_MS = 2000;

export type FakeContentMode = (typeof FAKE_CONTENT_MODES)[number];

/** Assign `mode` to change how later requests end. */
type FakeContentSource = ContentSource & { mode: FakeContentMode };

type AudioFile = { content: Uint8Array; sha256: string };

const SPEECH_FILE = decodeFile(fakeAudio.speech);
const NOISE_FILE = decodeFile(fakeAudio.noise);

function decodeFile(base64: string): AudioFile {
  const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return { content, sha256: sha256(content) };
}

function createClip(audioKey: string, file: AudioFile, words: string[]): Clip {
  const wordDurationMs = FAKE_CLIP_DURATION_MS / words.length;
  return {
    audioKey,
    url: `/content/audio/${audioKey}?v=${file.sha256}`,
    bytes: file.content.length,
    sha256: file.sha256,
    durationMs: FAKE_CLIP_DURATION_MS,
    wordStartsMs: words.map((_, wordIndex) => Math.round(wordIndex * wordDurationMs)),
  };
}

/** Returns a manifest with a clip for each direction in the catalog and for each noise type. */
export const getFakeManifest = once((): Manifest => {
  const exercises = CATEGORY_IDS.flatMap((categoryId) =>
    getLevels(categoryId).flatMap(({ level }) => getLevelExercises(categoryId, level)),
  );
  const textByAudioKey = new Map(exercises.map(({ audioKey, text }) => [audioKey, text]));
  const speechClips = [...textByAudioKey].map(([audioKey, text]) =>
    createClip(audioKey, SPEECH_FILE, text.split(' ')),
  );
  const loops = NOISE_TYPES.map((type) => createClip(getNoiseAudioKey(type), NOISE_FILE, []));
  return { contentVersion: 'fake', clips: [...speechClips, ...loops] };
});

function waitForResponseDelay(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FAKE_RESPONSE_DELAY_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function simulateRequest(mode: FakeContentMode, signal: AbortSignal): Promise<void> {
  if (mode === 'delay') await waitForResponseDelay(signal);
  if (mode === 'failure' || signal.aborted) {
    throw new DownloadError('unreachable', `The fake request failed in mode "${mode}".`);
  }
}

export function createFakeContentSource(mode: FakeContentMode = 'ok'): FakeContentSource {
  const source: FakeContentSource = {
    mode,
    async getManifest(signal) {
      await simulateRequest(source.mode, signal);
      return getFakeManifest();
    },
    async getAudio(clip, signal) {
      await simulateRequest(source.mode, signal);
      const { content } = clip.sha256 === NOISE_FILE.sha256 ? NOISE_FILE : SPEECH_FILE;
      return source.mode === 'bad-checksum' ? content.slice(1) : content;
    },
  };
  return source;
}
