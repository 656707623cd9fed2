/** Simulated children. Their formulas are written apart from the model that the app assumes. */
import times from 'lodash/times';

import { CATEGORIES, type CategoryId } from '@/lib/domain/catalog/categories';
import { DEFAULT_START_SNR_DB, getAdaptiveNoiseLevel } from '@/lib/domain/noise/adaptive-noise';
import { getNoiseGain, getSnrDb } from '@/lib/domain/noise/noise-level';
import {
  estimateAbility,
  type PlacementPool,
  type PlacementTrial,
  selectNextExerciseId,
  suggestLevel,
} from '@/lib/domain/placement/placement';
import type { TrialResult } from '@/lib/domain/records/trial';
import {
  getLevelDifficulties,
  getPlacementPool,
  selectPlacementExerciseIds,
} from '@/lib/store/placement/placement-plan';

export type SimulatedChild = { categoryId: CategoryId; ability: number; slope: number };

/** `thresholdDb` is the SNR halfway between guessing and mastery, and `slope` is in logits a decibel. */
export type SimulatedListener = { thresholdDb: number; slope: number; guess: number };

const SESSION_TRIAL_COUNT = 10;
const PASS_CORRECT_COUNT = 8;

function getLogisticSuccess(guess: number, slope: number, margin: number) {
  return guess + (0.95 - guess) / (1 + Math.exp(-slope * margin));
}

function drawResult(successProbability: number, random: () => number) {
  return random() < successProbability ? 'correct' : 'incorrect';
}

export function getChildSuccess({ categoryId, ability, slope }: SimulatedChild, level: number) {
  const { guessProbability } = getLevelDifficulties(categoryId)[level - 1];
  return getLogisticSuccess(guessProbability, slope, ability - level);
}

export function runPlacement(
  pool: PlacementPool,
  getResult: (level: number, trialIndex: number) => TrialResult,
) {
  const trials: PlacementTrial[] = [];
  let exerciseId = selectNextExerciseId(pool, trials);
  while (exerciseId) {
    const { level } = pool.levels.find((entry) => entry.exerciseIds.includes(exerciseId));
    trials.push({ exerciseId, level, result: getResult(level, trials.length) });
    exerciseId = selectNextExerciseId(pool, trials);
  }
  return trials;
}

export function simulatePlacement(child: SimulatedChild, random: () => number) {
  const { categoryId } = child;
  const exerciseIds = selectPlacementExerciseIds(categoryId, random);
  const pool = getPlacementPool({ categoryId, exerciseIds });
  const trials = runPlacement(pool, (level) => drawResult(getChildSuccess(child, level), random));
  return {
    trials,
    estimatedAbility: estimateAbility(pool, trials),
    suggestedLevel: suggestLevel(pool, trials),
  };
}

/** Plays one session a level from level 1, and stops at the first level that is not passed. */
export function simulateClimb(child: SimulatedChild, random: () => number) {
  const { levelCount } = CATEGORIES[child.categoryId];
  for (let level = 1; ; level += 1) {
    const results = times(SESSION_TRIAL_COUNT, () =>
      drawResult(getChildSuccess(child, level), random),
    );
    const isPassed = results.filter((result) => result === 'correct').length >= PASS_CORRECT_COUNT;
    if (!isPassed || level === levelCount)
      return { level, trialCount: level * SESSION_TRIAL_COUNT };
  }
}

/** Returns each session's trials. A session starts at the SNR of the previous one's last trial. */
export function simulateNoiseSessions(
  { thresholdDb, slope, guess }: SimulatedListener,
  sessionCount: number,
  random: () => number,
  getNoiseLevel = getAdaptiveNoiseLevel,
) {
  let startSnrDb = DEFAULT_START_SNR_DB;
  return times(sessionCount, () => {
    const trials = [];
    while (trials.length < SESSION_TRIAL_COUNT) {
      const noiseLevel = getNoiseLevel(startSnrDb, trials);
      const snrDb = -20 * Math.log10(getNoiseGain(noiseLevel));
      const result = drawResult(getLogisticSuccess(guess, slope, snrDb - thresholdDb), random);
      trials.push({ result, noiseLevel, adaptiveNoise: true });
    }
    startSnrDb = getSnrDb(trials.at(-1).noiseLevel);
    return trials;
  });
}
