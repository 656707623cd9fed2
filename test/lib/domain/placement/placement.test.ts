import * as fc from 'fast-check';
import range from 'lodash/range';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';

import {
  estimateAbility,
  PLACEMENT_MAX_TRIAL_COUNT,
  suggestLevel,
} from '@/lib/domain/placement/placement';
import { TRIAL_RESULTS } from '@/lib/domain/records/trial';
import { runPlacement } from '@/test/support/adaptive-simulation';
import { createTrials } from '@/test/support/factories';

function createPool({ guessProbability = 0.15, exerciseCount = 8 } = {}) {
  const levels = range(1, 16).map((level) => ({
    level,
    guessProbability,
    exerciseIds: times(exerciseCount, (index) => `${level}-${index}`),
  }));
  return { levels, stopDeviation: 0.45 };
}

const POOL = createPool();

function createThresholdChild(highestLevel) {
  return (level) => (level <= highestLevel ? 'correct' : 'incorrect');
}

describe('selectNextExerciseId', () => {
  it('moves up after a correct answer', () => {
    const [first, second] = runPlacement(POOL, () => 'correct');
    expect(second.level).toBeGreaterThan(first.level);
  });

  it('moves down after a miss', () => {
    const [first, second] = runPlacement(POOL, () => 'incorrect');
    expect(second.level).toBeLessThan(first.level);
  });

  it('stays at the level after a skip', () => {
    const [first, second] = runPlacement(POOL, () => 'skipped');
    expect(second.level).toBe(first.level);
  });

  it('stops early when the answers are consistent', () => {
    expect(runPlacement(POOL, createThresholdChild(6)).length).toBeLessThan(
      PLACEMENT_MAX_TRIAL_COUNT,
    );
  });

  it('stops after 20 trials, counting skipped ones', () => {
    expect(runPlacement(POOL, () => 'skipped')).toHaveLength(20);
  });

  it('stops when the pool is exhausted', () => {
    expect(runPlacement(createPool({ exerciseCount: 1 }), () => 'skipped')).toHaveLength(15);
  });

  it('never repeats an exercise, whatever the answers', () => {
    const resultLists = fc.array(fc.constantFrom(...TRIAL_RESULTS), { minLength: 20 });
    const property = fc.property(resultLists, (results) => {
      const trials = runPlacement(POOL, (_level, trialIndex) => results[trialIndex]);
      expect(uniqBy(trials, 'exerciseId')).toEqual(trials);
    });
    fc.assert(property, { seed: 3, numRuns: 25 });
  });
});

describe('estimateAbility', () => {
  it('gives less credit for correct answers that are easy to guess', () => {
    const trials = createTrials({ correct: 2 }, { level: 8 });
    expect(estimateAbility(createPool({ guessProbability: 0.5 }), trials)).toBeLessThan(
      estimateAbility(createPool({ guessProbability: 0.05 }), trials),
    );
  });

  it('recovers from a lapse on the first trial', () => {
    const getResult = createThresholdChild(12);
    const trials = runPlacement(POOL, (level, trialIndex) =>
      trialIndex === 0 ? 'incorrect' : getResult(level),
    );
    expect(estimateAbility(POOL, trials)).toBeCloseTo(12.5, 0);
  });
});

describe('suggestLevel', () => {
  it('suggests the level passed at 80%, not the one answered half of the time', () => {
    const trials = [
      ...createTrials({ correct: 9, incorrect: 1 }, { level: 6 }),
      ...createTrials({ correct: 6, incorrect: 4 }, { level: 7 }),
      ...createTrials({ correct: 4, incorrect: 6 }, { level: 8 }),
    ];
    expect(suggestLevel(POOL, trials)).toBe(6);
  });

  it('suggests level 1 when every answer is a miss', () => {
    const trials = runPlacement(POOL, () => 'incorrect');
    expect(suggestLevel(POOL, trials)).toBe(1);
  });

  it('suggests no level when no trial was scored', () => {
    expect(suggestLevel(POOL, createTrials({ skipped: 3 }))).toBeNull();
  });

  it('suggests the top level when every answer is correct', () => {
    const trials = runPlacement(POOL, () => 'correct');
    expect(suggestLevel(POOL, trials)).toBe(15);
  });
});
