import { isScored, type ResultCounts } from './result-counts';
import type { Trial } from '../records/trial';

export const SUPPORTS = ['liveVoice', 'textShown', 'highlights', 'replays'] as const;

export type Support = (typeof SUPPORTS)[number];

const SUPPORT_LABELS: Record<Support, string> = {
  liveVoice: 'Live voice',
  textShown: 'Text shown',
  highlights: 'Highlights',
  replays: 'Replays',
};

/** Returns each support that at least one of `trials` used. */
export function listSupports(trials: Trial[], spokenDirections: boolean): Support[] {
  const isUsed: Record<Support, boolean> = {
    liveVoice: !spokenDirections || trials.some((trial) => trial.readAloud),
    textShown: trials.some((trial) => trial.textShown),
    highlights: trials.some((trial) => trial.highlighted),
    replays: trials.some((trial) => trial.replays > 0),
  };
  return SUPPORTS.filter((support) => isUsed[support]);
}

export function formatSupports(supports: Support[]): string {
  return supports.map((support) => SUPPORT_LABELS[support]).join(', ') || 'No supports';
}

/** Counts the scored trials with no highlight and no shown text. One with a replay is not correct. */
export function countUnassistedResults(trials: Trial[]): ResultCounts {
  const measuredTrials = trials.filter(
    (trial) => isScored(trial) && !trial.highlighted && !trial.textShown,
  );
  const correctTrials = measuredTrials.filter(
    (trial) => trial.result === 'correct' && trial.replays === 0,
  );
  return {
    correct: correctTrials.length,
    incorrect: measuredTrials.length - correctTrials.length,
    skipped: 0,
  };
}
