import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import type { Scene } from '@/lib/domain/catalog/scene';
import type { Trial } from '@/lib/domain/records/trial';
import { classifyError } from '@/lib/domain/reports/classify-error';
import { scoreTaps } from '@/lib/domain/scoring/score-taps';
import { getItemLabels } from '@/lib/domain/session/trial-record';

import { ERROR_TENDENCIES, type ErrorTendency } from './sample-students';

const SKIP_PERCENT = 2;
/** How often a miss follows the learner's own tendency and not a random one. */
const TENDENCY_PERCENT = 70;

type Answer = Pick<Trial, 'taps' | 'tappedLabels' | 'result' | 'errorClassification'>;

/** Replaces the last expected tap with the distractor whose label is most like its target's. */
function substituteDistractor(chance: Chance.Chance, exercise: Exercise, scene: Scene): string[] {
  const { expectedTaps } = exercise;
  const [targetLabel] = getItemLabels(scene, expectedTaps.slice(-1));
  const targetWords = targetLabel.split(' ');
  const distractors = scene.items.filter(
    (item) => item.selectable && !expectedTaps.includes(item.id),
  );
  const distractor = maxBy(
    chance.shuffle(distractors),
    (item) => intersection(item.label.split(' '), targetWords).length,
  );
  return [...expectedTaps.slice(0, -1), ...(distractor ? [distractor.id] : [])];
}

function simulateWrongTaps(
  chance: Chance.Chance,
  exercise: Exercise,
  scene: Scene,
  usualTendency: ErrorTendency,
): string[] {
  const { expectedTaps, orderMatters, alternateTaps } = exercise;
  const isUsualError = chance.bool({ likelihood: TENDENCY_PERCENT });
  const tendency = isUsualError ? usualTendency : chance.pickone([...ERROR_TENDENCIES]);
  if (alternateTaps.length > 0 && isUsualError) return chance.pickone(alternateTaps);
  if (tendency === 'reversesOrder' && orderMatters) return [...expectedTaps].reverse();
  if (tendency === 'missesStep' && expectedTaps.length > 1) return expectedTaps.slice(0, -1);
  return substituteDistractor(chance, exercise, scene);
}

/** `accuracy` is the probability of a correct answer. */
export function simulateAnswer(
  chance: Chance.Chance,
  exercise: Exercise,
  accuracy: number,
  errorTendency: ErrorTendency,
): Answer {
  if (chance.bool({ likelihood: SKIP_PERCENT })) {
    return { taps: [], tappedLabels: [], result: 'skipped', errorClassification: null };
  }
  const scene = getScene(exercise);
  const taps = chance.bool({ likelihood: 100 * accuracy })
    ? exercise.expectedTaps
    : simulateWrongTaps(chance, exercise, scene, errorTendency);
  const result = scoreTaps(taps, exercise);
  return {
    taps,
    tappedLabels: getItemLabels(scene, taps),
    result,
    errorClassification: result === 'incorrect' ? classifyError(taps, exercise, scene) : null,
  };
}
