import difference from 'lodash/difference';
import minBy from 'lodash/minBy';

import type { Exercise } from '../catalog/exercise';
import type { Scene, SceneItem } from '../catalog/scene';
import {
  type ErrorClassification,
  PICTURE_ATTRIBUTES,
  type PictureAttribute,
} from '../records/trial';
import { scoreTaps } from '../scoring/score-taps';

const MODIFIERS = ['color', 'size', 'action', 'spatialRelation', 'count'] as const;

type Modifier = (typeof MODIFIERS)[number];

/** Returns why `taps` miss the answer, or null when there are none or they are the answer. */
export function classifyError(
  taps: string[],
  exercise: Exercise,
  scene: Scene,
): ErrorClassification | null {
  if (taps.length === 0 || scoreTaps(taps, exercise) === 'correct') return null;

  const unexpectedIds = difference(taps, exercise.expectedTaps);
  const missingIds = difference(exercise.expectedTaps, taps);
  if (unexpectedIds.length === 0) {
    return { kind: missingIds.length === 0 ? 'wrongOrder' : 'missedStep', attributes: [] };
  }
  if (missingIds.length === 0) return { kind: 'extraStep', attributes: [] };
  if (exercise.alternateTaps.some((branchTaps) => difference(taps, branchTaps).length === 0)) {
    return { kind: 'otherBranch', attributes: [] };
  }

  const unexpectedItems = scene.items.filter((item) => unexpectedIds.includes(item.id));
  const missingItems = scene.items.filter((item) => missingIds.includes(item.id));
  // A wrong tap is compared with the missing item that it resembles most.
  const differences = unexpectedItems.flatMap((tappedItem) => {
    const candidates = missingItems.map((expectedItem) =>
      listDifferences(tappedItem, expectedItem, exercise, scene),
    );
    return minBy(candidates, 'length') ?? [];
  });
  return {
    kind: 'wrongPicture',
    attributes: PICTURE_ATTRIBUTES.filter((attribute) => differences.includes(attribute)),
  };
}

/** Lists only attributes that the direction relies on: the only cup's color is not a mistake. */
function listDifferences(
  tappedItem: SceneItem,
  expectedItem: SceneItem,
  exercise: Exercise,
  scene: Scene,
): PictureAttribute[] {
  const sameNounItems = scene.items.filter((item) => item.noun === expectedItem.noun);
  const modifiers = MODIFIERS.filter(
    (modifier) =>
      isModifierDifferent(modifier, tappedItem, expectedItem) &&
      sameNounItems.some((item) => isModifierDifferent(modifier, item, expectedItem)),
  );
  // A cue holds every item that one spoken noun names.
  const isNounDifferent = exercise.highlightCues.some(
    ({ itemIds }) => itemIds.includes(expectedItem.id) && !itemIds.includes(tappedItem.id),
  );
  if (isNounDifferent) return ['noun', ...modifiers];
  return modifiers.length > 0 ? modifiers : ['position'];
}

function isModifierDifferent(modifier: Modifier, first: SceneItem, second: SceneItem): boolean {
  const firstValue = getModifierValue(modifier, first);
  const secondValue = getModifierValue(modifier, second);
  return firstValue !== undefined && secondValue !== undefined && firstValue !== secondValue;
}

function getModifierValue(modifier: Modifier, item: SceneItem): string | undefined {
  return modifier === 'count' ? item.contents?.map(({ count }) => count).join() : item[modifier];
}
