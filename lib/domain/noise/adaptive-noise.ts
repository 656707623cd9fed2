import clamp from 'lodash/clamp';

import { MAX_NOISE_LEVEL } from './noise-level';
import type { Trial, TrialResult } from '../records/trial';

export const DEFAULT_START_SNR_DB = 20;

/** At 0 dB the noise is as loud as the speech. */
const MIN_SNR_DB = 0;
/** Misses in noise this faint are not caused by the noise, so lowering it further would not help. */
const MAX_SNR_DB = 30;

/** Four correct answers cancel one miss, so the staircase settles at 80% correct. */
const SNR_STEPS_DB: Record<TrialResult, number> = { correct: -1, incorrect: 4, skipped: 0 };

function clampSnrDb(snrDb: number): number {
  return clamp(snrDb, MIN_SNR_DB, MAX_SNR_DB);
}

/** Returns the integer noise level for the trial that follows one student's `trials`. */
export function getAdaptiveNoiseLevel(
  startSnrDb: number,
  trials: Pick<Trial, 'result' | 'adaptiveNoise' | 'noiseLevel'>[],
): number {
  let snrDb = clampSnrDb(startSnrDb);
  for (const { result, adaptiveNoise, noiseLevel } of trials) {
    if (adaptiveNoise && noiseLevel > 0) snrDb = clampSnrDb(snrDb + SNR_STEPS_DB[result]);
  }
  return Math.round(MAX_NOISE_LEVEL * 10 ** (-snrDb / 20));
}
