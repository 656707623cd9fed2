import type { NoiseType } from '../records/settings';

/** At this level the noise is as loud as the speech, since both are stored at the same RMS. */
export const MAX_NOISE_LEVEL = 100;

export const NOISE_TYPE_LABELS: Record<NoiseType, string> = {
  classroom: 'Classroom',
  cafeteria: 'Cafeteria',
  white: 'White noise',
  traffic: 'Traffic',
};

const NOISE_AUDIO_KEY_PREFIX = 'noise-';

export function getNoiseAudioKey(noiseType: NoiseType): string {
  return `${NOISE_AUDIO_KEY_PREFIX}${noiseType}`;
}

export function isNoiseAudioKey(audioKey: string): boolean {
  return audioKey.startsWith(NOISE_AUDIO_KEY_PREFIX);
}

export function getNoiseGain(noiseLevel: number): number {
  return noiseLevel / MAX_NOISE_LEVEL;
}

/** Returns the nominal signal-to-noise ratio in whole decibels. `noiseLevel` must be above 0. */
export function getSnrDb(noiseLevel: number): number {
  return Math.round(20 * Math.log10(MAX_NOISE_LEVEL / noiseLevel));
}

/** Returns "+10 dB SNR". */
export function formatSnrDb(snrDb: number): string {
  return `${snrDb > 0 ? '+' : ''}${snrDb} dB SNR`;
}

/** Returns the nominal SNR of `noiseLevel`, or "Quiet" for 0. */
export function formatNoiseSnr(noiseLevel: number): string {
  return noiseLevel === 0 ? 'Quiet' : formatSnrDb(getSnrDb(noiseLevel));
}
