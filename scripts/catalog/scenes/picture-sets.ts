import type { Picture } from '@/lib/domain/catalog/scene';
import {
  ACTION_ANIMALS,
  ACTIONS,
  ANIMALS,
  COLORABLE_OBJECTS,
  FOODS,
  ITEM_COLORS,
  ITEM_SIZES,
  type Noun,
  NOUNS,
  OTHER_OBJECTS,
} from '@/lib/domain/catalog/vocabulary';

import { LAND_ANIMALS } from '../noun-groups';
import type { Random } from '../types';

const ATTRIBUTE_VALUES = {
  size: ITEM_SIZES,
  color: ITEM_COLORS,
  action: ACTIONS,
  spatialRelation: ['on', 'under'],
  referenceNoun: ['table', 'bed'],
} as const;

type Attribute = keyof typeof ATTRIBUTE_VALUES;

const ATTRIBUTES = Object.keys(ATTRIBUTE_VALUES) as Attribute[];

/** How many values of each attribute a scene shows: `{ noun: 2, color: 3 }` is six pictures. */
type ValueCounts = { noun: number } & Partial<Record<Attribute, number>>;

/** The selectable pictures of a scene, and the ones that its direction names in random order. */
type PictureSet = { pictures: Picture[]; targets: Picture[] };

export type PictureSetBuilder = (
  random: Random,
  targetCount: number,
  excludedNouns?: string[],
) => PictureSet;

function haveDifferentNouns(first: Picture, second: Picture): boolean {
  return first.noun !== second.noun;
}

function haveTwoDifferences(first: Picture, second: Picture): boolean {
  return (['noun', ...ATTRIBUTES] as const).filter((key) => first[key] !== second[key]).length >= 2;
}

/** Returns every combination of the sampled values, so that no picture is more typical. */
function crossAttributes(random: Random, nouns: Noun[], counts: ValueCounts): Picture[] {
  let pictures: Picture[] = random.pickset(nouns, counts.noun).map((noun) => ({ noun }));
  for (const attribute of ATTRIBUTES.filter((key) => key in counts)) {
    const values = random.pickset([...ATTRIBUTE_VALUES[attribute]], counts[attribute]);
    pictures = pictures.flatMap((picture) =>
      values.map((value) => ({ ...picture, [attribute]: value })),
    );
  }
  return pictures;
}

/** Every two targets of the set satisfy `areContrasting`. */
export function definePictureSet(
  nouns: readonly Noun[],
  counts: ValueCounts,
  areContrasting: (first: Picture, second: Picture) => boolean = haveDifferentNouns,
): PictureSetBuilder {
  return (random, targetCount, excludedNouns = []) => {
    const allowedNouns = nouns.filter((noun) => !excludedNouns.includes(noun));
    const pictures = crossAttributes(random, allowedNouns, counts);
    const targets: Picture[] = [];
    for (const picture of random.shuffle(pictures)) {
      if (targets.every((target) => areContrasting(target, picture))) targets.push(picture);
    }
    if (targets.length < targetCount) {
      throw new Error(`Counts ${JSON.stringify(counts)} allow fewer than ${targetCount} targets.`);
    }
    return { pictures, targets: targets.slice(0, targetCount) };
  };
}

export function defineNounSet(
  nounCount: number,
  nouns: readonly Noun[] = NOUNS,
): PictureSetBuilder {
  return definePictureSet(nouns, { noun: nounCount });
}

/** Adds two animals without attributes to a set of objects. One of the targets is an animal. */
export function addTwoAnimals(pickObjects: PictureSetBuilder): PictureSetBuilder {
  return (random, targetCount) => {
    const objects = pickObjects(random, targetCount - 1);
    const animals = defineNounSet(2, ANIMALS)(random, 1);
    return {
      pictures: [...objects.pictures, ...animals.pictures],
      targets: random.shuffle([...objects.targets, ...animals.targets]),
    };
  };
}

export const pickThreeUnrelatedNouns: PictureSetBuilder = (random, targetCount) => {
  const groups = [COLORABLE_OBJECTS, ANIMALS, FOODS, OTHER_OBJECTS];
  const nouns = groups.map((group) => random.pickone([...group]));
  return defineNounSet(3, nouns)(random, targetCount);
};

export const pickSixRelatedNouns: PictureSetBuilder = (random, targetCount) => {
  const group = random.pickone([COLORABLE_OBJECTS, ANIMALS, FOODS]);
  return defineNounSet(6, group)(random, targetCount);
};

export const pickColoredObjects = definePictureSet(COLORABLE_OBJECTS, { noun: 3, color: 2 });

export const pickAnimalsWithActions = definePictureSet(ACTION_ANIMALS, { noun: 4, action: 2 });

export const pickSizedColoredObjects = definePictureSet(
  COLORABLE_OBJECTS,
  { noun: 2, size: 2, color: 2 },
  haveTwoDifferences,
);

export const pickAnimalsWithFurniture = definePictureSet(
  LAND_ANIMALS,
  { noun: 2, spatialRelation: 2, referenceNoun: 2 },
  haveTwoDifferences,
);
