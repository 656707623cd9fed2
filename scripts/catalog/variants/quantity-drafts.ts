import range from 'lodash/range';
import times from 'lodash/times';
import without from 'lodash/without';

import type { Picture } from '@/lib/domain/catalog/scene';
import {
  COLORABLE_OBJECTS,
  FOODS,
  ITEM_COLORS,
  type Noun,
  NOUNS,
} from '@/lib/domain/catalog/vocabulary';

import { formatNounCount, pluralizeNoun } from '../grammar';
import { COUNTABLE_NOUNS } from '../noun-groups';
import { createQuadrantLayout, createShuffledLayout } from '../scenes/layouts';
import type { Draft, Random } from '../types';

export const PLATE_COUNTS = range(1, 6);

/** The picture with the most or the fewest of one noun is never the only fullest or emptiest. */
const GROUP_COUNTS = [
  [4, 2],
  [3, 1],
  [2, 4],
  [1, 3],
];

export function createPlate(noun: Noun, count: number): Picture {
  return { noun: 'plate', contents: [{ noun, count }] };
}

export function createQuantifierDraft(random: Random, quantifier: 'all the' | 'both'): Draft {
  const [nounCount, copyCount] = quantifier === 'both' ? [3, 2] : [2, 3];
  const nouns = random.pickset([...NOUNS], nounCount);
  const groups = nouns.map((noun) => times(copyCount, () => ({ noun })));
  return {
    text: `touch ${quantifier} ${pluralizeNoun(nouns[0])}`,
    targets: groups[0],
    layout: createShuffledLayout(random, groups.flat()),
    requiresSubmit: true,
  };
}

export function createNumberDraft(random: Random, count: number): Draft {
  const foods = random.pickset([...FOODS], 2);
  const counts = [count, ...random.pickset(without(PLATE_COUNTS, count), 2)];
  const plates = foods.flatMap((food) => counts.map((foodCount) => createPlate(food, foodCount)));
  return {
    text: `touch the plate with just ${formatNounCount({ noun: foods[0], count })}`,
    targets: [plates[0]],
    layout: createShuffledLayout(random, plates),
  };
}

export function createSuperlativeDraft(random: Random, superlative: 'most' | 'fewest'): Draft {
  const nouns = random.pickset(COUNTABLE_NOUNS, 2);
  const groups = GROUP_COUNTS.map((counts) => ({
    noun: 'group' as const,
    contents: nouns.map((noun, index) => ({ noun, count: counts[index] })),
  }));
  const nounIndex = random.pickone([0, 1]);
  const targetCount = superlative === 'most' ? 4 : 1;
  return {
    text: `touch the picture with the ${superlative} ${pluralizeNoun(nouns[nounIndex])}`,
    targets: groups.filter(({ contents }) => contents[nounIndex].count === targetCount),
    layout: createQuadrantLayout(random, groups),
  };
}

export function createExclusionDraft(random: Random, word: 'only' | 'except'): Draft {
  const nouns = random.pickset([...COLORABLE_OBJECTS], 2);
  const colors = random.shuffle([...ITEM_COLORS]);
  const groups = nouns.map((noun) => colors.map((color) => ({ noun, color })));
  const [named, ...others] = groups[0];
  const command =
    word === 'only'
      ? { text: `touch only the ${named.color} ${named.noun}`, targets: [named] }
      : {
          text: `touch all the ${pluralizeNoun(named.noun)} except the ${named.color} one`,
          targets: others,
        };
  return { ...command, layout: createShuffledLayout(random, groups.flat()), requiresSubmit: true };
}
