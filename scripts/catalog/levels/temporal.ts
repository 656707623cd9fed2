import { COLORABLE_OBJECTS } from '@/lib/domain/catalog/vocabulary';

import { OBJECTS } from '../noun-groups';
import {
  addTwoAnimals,
  defineNounSet,
  definePictureSet,
  pickAnimalsWithActions,
  pickAnimalsWithFurniture,
  pickColoredObjects,
  pickSizedColoredObjects,
} from '../scenes/picture-sets';
import type { LevelDefinition } from '../types';
import { createCommandVariants } from '../variants/command';
import {
  BEFORE_AFTER_FORMS,
  FIRST_FORMS,
  FIRST_LAST_FORMS,
  INITIAL_AFTER,
  INITIAL_BEFORE,
  MEDIAL_AFTER,
  MEDIAL_BEFORE,
  ONE_TIME_CLAUSE_FORMS,
  TAGGED_STEP_FORMS,
  TWO_TIME_CLAUSE_FORMS,
} from '../variants/temporal-forms';

const pickFourColoredPairs = definePictureSet(COLORABLE_OBJECTS, { noun: 4, color: 2 });

export const TEMPORAL_LEVELS: LevelDefinition[] = [
  {
    title: 'First',
    concepts: ['first', 'then'],
    keywordCount: 3,
    variants: createCommandVariants(FIRST_FORMS, defineNounSet(3)),
  },
  {
    title: 'First and last',
    concepts: ['first', 'last'],
    keywordCount: 4,
    variants: createCommandVariants(FIRST_LAST_FORMS, defineNounSet(4)),
  },
  {
    title: 'First and last, one description',
    concepts: ['first', 'last', 'color'],
    keywordCount: 5,
    variants: createCommandVariants(
      FIRST_LAST_FORMS,
      addTwoAnimals(definePictureSet(COLORABLE_OBJECTS, { noun: 2, color: 2 })),
    ),
  },
  {
    title: 'Before',
    concepts: ['before'],
    keywordCount: 3,
    variants: createCommandVariants([MEDIAL_BEFORE, INITIAL_BEFORE], defineNounSet(4)),
  },
  {
    title: 'After',
    concepts: ['after'],
    keywordCount: 3,
    variants: createCommandVariants([INITIAL_AFTER, MEDIAL_AFTER], defineNounSet(4)),
  },
  {
    title: 'Before or after, at the start',
    concepts: ['before', 'after'],
    keywordCount: 3,
    variants: createCommandVariants([INITIAL_AFTER, INITIAL_BEFORE], defineNounSet(4)),
  },
  {
    title: 'Before or after, in the middle',
    concepts: ['before', 'after'],
    keywordCount: 3,
    variants: createCommandVariants([MEDIAL_BEFORE, MEDIAL_AFTER], defineNounSet(5)),
  },
  {
    title: 'Before and after, mixed',
    concepts: ['before', 'after', 'clause position'],
    keywordCount: 3,
    variants: createCommandVariants(BEFORE_AFTER_FORMS, defineNounSet(6)),
  },
  {
    title: 'Before/after, one description',
    concepts: ['order with size'],
    keywordCount: 4,
    variants: createCommandVariants(
      BEFORE_AFTER_FORMS,
      addTwoAnimals(definePictureSet(OBJECTS, { noun: 2, size: 2 })),
    ),
  },
  {
    title: 'Before/after, two descriptions',
    concepts: ['order with color'],
    keywordCount: 5,
    variants: createCommandVariants(BEFORE_AFTER_FORMS, pickColoredObjects),
  },
  {
    title: 'Before/after with actions',
    concepts: ['order with action'],
    keywordCount: 5,
    variants: createCommandVariants(BEFORE_AFTER_FORMS, pickAnimalsWithActions),
  },
  {
    title: 'Three steps, tagged',
    concepts: ['first', 'second', 'last'],
    keywordCount: 6,
    variants: createCommandVariants(TAGGED_STEP_FORMS, defineNounSet(6)),
  },
  {
    title: 'Before/after, two attributes each',
    concepts: ['order', 'size', 'color'],
    keywordCount: 7,
    variants: createCommandVariants(BEFORE_AFTER_FORMS, pickSizedColoredObjects),
  },
  {
    title: 'Before/after with places',
    concepts: ['order', 'on', 'under'],
    keywordCount: 7,
    variants: createCommandVariants(BEFORE_AFTER_FORMS, pickAnimalsWithFurniture),
  },
  {
    title: 'Three steps with one time clause',
    concepts: ['combining two order cues'],
    keywordCount: 5,
    variants: createCommandVariants(ONE_TIME_CLAUSE_FORMS, defineNounSet(6)),
  },
  {
    title: 'Three steps with two time clauses',
    concepts: ['before and after together'],
    keywordCount: 5,
    variants: createCommandVariants(TWO_TIME_CLAUSE_FORMS, defineNounSet(7)),
  },
  {
    title: 'Three described steps, one time clause',
    concepts: ['order with color'],
    keywordCount: 8,
    variants: createCommandVariants(ONE_TIME_CLAUSE_FORMS, pickFourColoredPairs),
  },
  {
    title: 'Three described steps, two time clauses',
    concepts: ['reordering a described list'],
    keywordCount: 8,
    variants: createCommandVariants(TWO_TIME_CLAUSE_FORMS, pickFourColoredPairs),
  },
];
