import { FOODS } from '@/lib/domain/catalog/vocabulary';

import { NON_FOOD_OBJECTS, OBJECTS } from '../noun-groups';
import { defineNounSet, pickColoredObjects } from '../scenes/picture-sets';
import type { LevelDefinition } from '../types';
import { createCompoundVariants } from '../variants/compound-conditional';
import {
  createConditionalVariants,
  createThreeWayVariant,
  IF_NOT,
  IF_OTHERWISE,
  MEDIAL_IF,
  mixConditionalVariants,
  UNLESS,
} from '../variants/conditional';
import {
  createActionCondition,
  createColorCondition,
  createHouseCondition,
  createNegatedActionCondition,
  createPresenceCondition,
  defineComparisonCondition,
} from '../variants/conditions';
import { MEDIAL_AFTER, MEDIAL_BEFORE, THEN } from '../variants/temporal-forms';

const pickFourObjects = defineNounSet(4, OBJECTS);
/** For conditions about food, where a food among the choices would look like a condition item. */
const pickFourNonFoods = defineNounSet(4, NON_FOOD_OBJECTS);

export const CONDITIONAL_LEVELS: LevelDefinition[] = [
  {
    title: 'If it is there',
    concepts: ['present', 'absent'],
    keywordCount: 3,
    variants: createConditionalVariants({
      form: IF_NOT,
      createCondition: createPresenceCondition,
      pickChoices: defineNounSet(3, OBJECTS),
    }),
  },
  {
    title: 'If + color',
    concepts: ['checking a color'],
    keywordCount: 4,
    variants: createConditionalVariants({
      form: IF_NOT,
      createCondition: createColorCondition,
      pickChoices: defineNounSet(3, FOODS),
    }),
  },
  {
    title: 'If + action',
    concepts: ['checking an action'],
    keywordCount: 4,
    variants: createConditionalVariants({
      form: IF_NOT,
      createCondition: createActionCondition,
      pickChoices: pickFourObjects,
    }),
  },
  {
    title: 'If + place, otherwise',
    concepts: ['inside', 'outside', 'otherwise'],
    keywordCount: 4,
    variants: createConditionalVariants({
      form: IF_OTHERWISE,
      createCondition: createHouseCondition,
      pickChoices: pickFourObjects,
    }),
  },
  {
    title: 'Condition after the command',
    concepts: ['holding back a response'],
    keywordCount: 4,
    variants: [createColorCondition, createActionCondition, createHouseCondition].flatMap(
      (createCondition) =>
        createConditionalVariants({
          form: MEDIAL_IF,
          createCondition,
          pickChoices: pickFourObjects,
        }),
    ),
  },
  {
    title: 'If, with described choices',
    concepts: ['condition with color'],
    keywordCount: 6,
    variants: createConditionalVariants({
      form: IF_NOT,
      createCondition: createActionCondition,
      pickChoices: pickColoredObjects,
    }),
  },
  {
    title: 'Negative condition',
    concepts: ['not'],
    keywordCount: 5,
    examplePattern: /is not/,
    variants: mixConditionalVariants(
      { form: IF_OTHERWISE, createCondition: createActionCondition, pickChoices: pickFourObjects },
      { createCondition: createNegatedActionCondition },
    ),
  },
  {
    title: 'If + comparison',
    concepts: ['more', 'fewer'],
    keywordCount: 5,
    variants: mixConditionalVariants(
      {
        form: IF_NOT,
        createCondition: defineComparisonCondition('more'),
        pickChoices: pickFourNonFoods,
      },
      { createCondition: defineComparisonCondition('fewer') },
    ),
  },
  {
    title: 'If, then two steps',
    concepts: ['condition with sequence'],
    keywordCount: 6,
    variants: createConditionalVariants({
      form: IF_NOT,
      createCondition: createActionCondition,
      pickChoices: defineNounSet(5, OBJECTS),
      branchForms: [THEN, THEN],
    }),
  },
  {
    title: 'Three-way choice',
    concepts: ['choosing among cases'],
    keywordCount: 7,
    variants: [0, 0, 0, 1, 1, 1, 1, 2, 2, 2].map((branchIndex) =>
      createThreeWayVariant(pickFourObjects, branchIndex),
    ),
  },
  {
    title: 'Two conditions: and',
    concepts: ['both must hold'],
    keywordCount: 5,
    variants: createCompoundVariants({
      correlative: 'both',
      connective: 'and',
      caseCounts: { both: 4, onlyFirst: 3, onlySecond: 3 },
      pickChoices: pickFourNonFoods,
    }),
  },
  {
    title: 'Two conditions: or',
    concepts: ['one is enough'],
    keywordCount: 5,
    variants: createCompoundVariants({
      correlative: 'either',
      connective: 'or',
      caseCounts: { neither: 4, onlyFirst: 3, onlySecond: 3 },
      pickChoices: pickFourNonFoods,
    }),
  },
  {
    title: 'Unless',
    concepts: ['exception'],
    keywordCount: 5,
    variants: mixConditionalVariants(
      { form: UNLESS, createCondition: createActionCondition, pickChoices: pickFourObjects },
      { form: MEDIAL_IF },
    ),
  },
  {
    title: 'And or or, with described choices',
    concepts: ['and', 'or', 'color'],
    keywordCount: 7,
    variants: [
      ...createCompoundVariants({
        connective: 'and',
        caseCounts: { both: 2, onlyFirst: 2, onlySecond: 1 },
        pickChoices: pickColoredObjects,
      }),
      ...createCompoundVariants({
        connective: 'or',
        caseCounts: { neither: 2, onlyFirst: 2, onlySecond: 1 },
        pickChoices: pickColoredObjects,
      }),
    ],
  },
  {
    title: 'If + before/after',
    concepts: ['condition with order'],
    keywordCount: 8,
    variants: [
      [MEDIAL_BEFORE, MEDIAL_AFTER],
      [MEDIAL_AFTER, MEDIAL_BEFORE],
    ].flatMap((branchForms) =>
      createConditionalVariants({
        form: IF_NOT,
        createCondition: createActionCondition,
        pickChoices: defineNounSet(6, OBJECTS),
        branchForms,
      }),
    ),
  },
];
