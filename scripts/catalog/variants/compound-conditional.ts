import times from 'lodash/times';

import { ANIMALS, FOODS } from '@/lib/domain/catalog/vocabulary';

import { addIndefiniteArticle } from '../grammar';
import type { PictureSetBuilder } from '../scenes/picture-sets';
import type { Random, Variant } from '../types';
import { createBranchVariant, IF_OTHERWISE } from './conditional';
import type { Condition } from './conditions';

/** Whether the scene shows the first and the second noun of the condition. */
const TRUTH_CASES = {
  both: [true, true],
  onlyFirst: [true, false],
  onlySecond: [false, true],
  neither: [false, false],
};

type TruthCase = keyof typeof TRUTH_CASES;

type CompoundOptions = {
  connective: 'and' | 'or';
  correlative?: 'both' | 'either';
  /** The number of variants for each case. Omit `both` for "or": listeners disagree about it. */
  caseCounts: Partial<Record<TruthCase, number>>;
  pickChoices: PictureSetBuilder;
};

function createCompoundCondition(
  random: Random,
  { connective, correlative }: CompoundOptions,
  [showsAnimal, showsFood]: boolean[],
): Condition {
  const [animal, otherAnimal] = random.pickset([...ANIMALS], 2);
  const [food, otherFood] = random.pickset([...FOODS], 2);
  const objects = `${addIndefiniteArticle(animal)} ${connective} ${addIndefiniteArticle(food)}`;
  return {
    text: correlative ? `you see ${correlative} ${objects}` : `you see ${objects}`,
    pictures: [
      { noun: showsAnimal ? animal : otherAnimal },
      { noun: showsFood ? food : otherFood },
    ],
  };
}

/** "If you see a bear and a carrot, ... Otherwise, ..." */
export function createCompoundVariants(options: CompoundOptions): Variant[] {
  const { connective, caseCounts, pickChoices } = options;
  return Object.entries(caseCounts).flatMap(([truthCase, variantCount]) => {
    const truths = TRUTH_CASES[truthCase as TruthCase];
    const isTrue = connective === 'and' ? truths.every(Boolean) : truths.some(Boolean);
    const createCondition = (random: Random): Condition =>
      createCompoundCondition(random, options, truths);
    return times(variantCount, () =>
      createBranchVariant({ form: IF_OTHERWISE, createCondition, pickChoices }, isTrue ? 0 : 1),
    );
  });
}
