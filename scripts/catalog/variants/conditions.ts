import type { Picture } from '@/lib/domain/catalog/scene';
import {
  ACTION_ANIMALS,
  ACTIONS,
  ANIMALS,
  COLORABLE_OBJECTS,
  FOODS,
  ITEM_COLORS,
} from '@/lib/domain/catalog/vocabulary';

import { addIndefiniteArticle, pluralizeNoun } from '../grammar';
import type { Random } from '../types';
import { createPlate, PLATE_COUNTS } from './quantity-drafts';

/** A clause such as "the hat is red", and the pictures that show whether it is true. */
export type Condition = { text: string; pictures: Picture[] };

export type ConditionBuilder = (random: Random, isTrue: boolean) => Condition;

/** Pairs of a larger and a smaller count that differ enough to compare without counting. */
const COMPARISON_COUNTS = PLATE_COUNTS.flatMap((larger) =>
  PLATE_COUNTS.filter((smaller) => larger - smaller >= 2).map((smaller) => [larger, smaller]),
);

/** Returns different animals, each with a different action. */
export function pickActingAnimals(random: Random, animalCount: number): Picture[] {
  const actions = random.shuffle([...ACTIONS]);
  return random
    .pickset([...ACTION_ANIMALS], animalCount)
    .map((noun, index) => ({ noun, action: actions[index] }));
}

/** A false condition names the second picture's value, so the value alone decides nothing. */
function createAttributeCondition(
  pictures: Picture[],
  attribute: 'color' | 'action' | 'spatialRelation',
  isTrue: boolean,
): Condition {
  const [subject, other] = pictures;
  return { text: `the ${subject.noun} is ${(isTrue ? subject : other)[attribute]}`, pictures };
}

export const createPresenceCondition: ConditionBuilder = (random, isTrue) => {
  const [named, other] = random.pickset([...ANIMALS], 2);
  return {
    text: `there is ${addIndefiniteArticle(named)}`,
    pictures: [{ noun: isTrue ? named : other }],
  };
};

export const createColorCondition: ConditionBuilder = (random, isTrue) => {
  const colors = random.shuffle([...ITEM_COLORS]);
  const pictures = random
    .pickset([...COLORABLE_OBJECTS], 2)
    .map((noun, index) => ({ noun, color: colors[index] }));
  return createAttributeCondition(pictures, 'color', isTrue);
};

export const createActionCondition: ConditionBuilder = (random, isTrue) =>
  createAttributeCondition(pickActingAnimals(random, 2), 'action', isTrue);

export const createNegatedActionCondition: ConditionBuilder = (random, isTrue) => {
  const { text, pictures } = createActionCondition(random, !isTrue);
  return { text: text.replace(' is ', ' is not '), pictures };
};

export const createHouseCondition: ConditionBuilder = (random, isTrue) => {
  const relations = random.shuffle<Picture['spatialRelation']>(['inside', 'outside']);
  const pictures = random.pickset([...ACTION_ANIMALS], 2).map((noun, index): Picture => ({
    noun,
    spatialRelation: relations[index],
    referenceNoun: 'house',
  }));
  return createAttributeCondition(pictures, 'spatialRelation', isTrue);
};

export function defineComparisonCondition(comparative: 'more' | 'fewer'): ConditionBuilder {
  return (random, isTrue) => {
    const foods = random.pickset([...FOODS], 2);
    const counts = random.pickone(COMPARISON_COUNTS);
    const isSubjectLarger = (comparative === 'more') === isTrue;
    const [subject, other] = (isSubjectLarger ? foods : [foods[1], foods[0]]).map(pluralizeNoun);
    return {
      text: `there are ${comparative} ${subject} than ${other}`,
      pictures: foods.map((food, index) => createPlate(food, counts[index])),
    };
  };
}
