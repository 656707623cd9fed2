import chunk from 'lodash/chunk';
import times from 'lodash/times';
import unzip from 'lodash/unzip';

import type { Picture } from '@/lib/domain/catalog/scene';
import { COLORABLE_OBJECTS, ITEM_COLORS } from '@/lib/domain/catalog/vocabulary';

import { describePicture, formatList } from '../grammar';
import { LAND_ANIMALS, SHELF_OBJECTS } from '../noun-groups';
import {
  createColumnLayout,
  createDistanceLayout,
  createGridLayout,
  createLineLayout,
  createShelfLayout,
  LINE_ORDINALS,
  SHELF_NAMES,
  SIDES,
} from '../scenes/layouts';
import { defineNounSet, definePictureSet, type PictureSetBuilder } from '../scenes/picture-sets';
import type { Draft, Random } from '../types';

type RepeatedSet = { groups: Picture[][]; target: Picture };

/**
 * The indexes in a line of four that may have the named color. The item at the plain ordinal
 * position always has the other color, so a child who ignores the color is wrong.
 */
const NAMED_COLOR_INDEXES = {
  first: [
    [1, 2],
    [1, 3],
    [2, 3],
  ],
  second: [
    [0, 2],
    [0, 3],
    [2, 3],
  ],
};

/**
 * Returns `groupCount` shuffled copies of one picture set, and a target in the copy at
 * `targetGroupIndex`.
 */
function repeatPictureSet(
  random: Random,
  pickPictures: PictureSetBuilder,
  groupCount: number,
  targetGroupIndex: number,
): RepeatedSet {
  const { pictures } = pickPictures(random, 0);
  const groups = times(groupCount, () =>
    random.shuffle(pictures).map((picture) => ({ ...picture })),
  );
  return { groups, target: random.pickone(groups[targetGroupIndex]) };
}

function pickDifferentPictures(random: Random, pictureCount: number): Picture[] {
  return defineNounSet(pictureCount)(random, 0).pictures;
}

export function createShelfDraft(random: Random, shelf: (typeof SHELF_NAMES)[number]): Draft {
  const { groups, target } = repeatPictureSet(
    random,
    defineNounSet(2, SHELF_OBJECTS),
    SHELF_NAMES.length,
    SHELF_NAMES.indexOf(shelf),
  );
  return {
    text: `touch the ${target.noun} ${shelf === 'middle' ? 'in' : 'at'} the ${shelf}`,
    targets: [target],
    layout: createShelfLayout(groups),
  };
}

export function createSideDraft(random: Random, side: (typeof SIDES)[number]): Draft {
  const pickObjects = definePictureSet(COLORABLE_OBJECTS, { noun: 2, color: 2 });
  const { groups, target } = repeatPictureSet(random, pickObjects, 2, SIDES.indexOf(side));
  return {
    text: `touch the ${describePicture(target)} on the ${side}`,
    targets: [target],
    layout: createGridLayout(unzip(groups)),
  };
}

export function createDistanceDraft(
  random: Random,
  relation: 'closest to' | 'farthest from',
): Draft {
  const references = random.shuffle<Picture>([{ noun: 'tree' }, { noun: 'house' }]);
  const referenceIndex = random.pickone([0, 1]);
  const rowIndex = relation === 'closest to' ? referenceIndex : 1 - referenceIndex;
  const { groups, target } = repeatPictureSet(random, defineNounSet(2, LAND_ANIMALS), 2, rowIndex);
  return {
    text: `touch the ${target.noun} ${relation} the ${references[referenceIndex].noun}`,
    targets: [target],
    layout: createDistanceLayout(references, groups),
  };
}

export function createAdjacentDraft(random: Random, relation: 'above' | 'below'): Draft {
  const pictures = pickDifferentPictures(random, 5);
  const referenceIndex = random.integer({ min: 1, max: pictures.length - 2 });
  return {
    text: `touch the picture just ${relation} the ${pictures[referenceIndex].noun}`,
    targets: [pictures[referenceIndex + (relation === 'above' ? -1 : 1)]],
    layout: createColumnLayout(pictures),
  };
}

export function createBetweenDraft(random: Random, targetCount: number): Draft {
  const pictures = pickDifferentPictures(random, 6);
  const upperIndex = random.integer({ min: 0, max: pictures.length - targetCount - 2 });
  const lowerIndex = upperIndex + targetCount + 1;
  const [first, second] = random.shuffle([pictures[upperIndex], pictures[lowerIndex]]);
  return {
    text: `touch everything between the ${first.noun} and the ${second.noun}`,
    targets: pictures.slice(upperIndex + 1, lowerIndex),
    layout: createColumnLayout(pictures),
    requiresSubmit: true,
  };
}

export function createOrdinalDraft(random: Random, ordinal: (typeof LINE_ORDINALS)[number]): Draft {
  const lines = random.pickset(LAND_ANIMALS, 2).map((noun) => LINE_ORDINALS.map(() => ({ noun })));
  const target = random.pickone(lines)[LINE_ORDINALS.indexOf(ordinal)];
  return {
    text: `touch the ${ordinal} ${target.noun} in line`,
    targets: [target],
    layout: createLineLayout(lines),
  };
}

export function createColorOrdinalDraft(random: Random, ordinal: 'first' | 'second'): Draft {
  const [namedColor, otherColor] = random.shuffle([...ITEM_COLORS]);
  const lines = random.pickset([...COLORABLE_OBJECTS], 2).map((noun) => {
    const namedIndexes = random.pickone(NAMED_COLOR_INDEXES[ordinal]);
    return LINE_ORDINALS.map((_, index) => ({
      noun,
      color: namedIndexes.includes(index) ? namedColor : otherColor,
    }));
  });
  const matches = random.pickone(lines).filter(({ color }) => color === namedColor);
  const target = matches[LINE_ORDINALS.indexOf(ordinal)];
  return {
    text: `touch the ${ordinal} ${describePicture(target)} in line`,
    targets: [target],
    layout: createLineLayout(lines),
  };
}

export function createTwoPositionDraft(random: Random): Draft {
  const lines = chunk(pickDifferentPictures(random, 8), LINE_ORDINALS.length);
  const positions = random
    .pickset([...LINE_ORDINALS], 2)
    .map((ordinal) => ({ ordinal, side: random.pickone([...SIDES]) }));
  const phrases = positions.map(({ ordinal, side }) => `the ${ordinal} picture on the ${side}`);
  return {
    text: `touch ${formatList(phrases)}`,
    targets: positions.map(
      ({ ordinal, side }) => lines[SIDES.indexOf(side)][LINE_ORDINALS.indexOf(ordinal)],
    ),
    layout: createLineLayout(lines),
  };
}
