import { ACTION_ANIMALS, COLORABLE_OBJECTS } from '@/lib/domain/catalog/vocabulary';

import { OBJECTS } from '../noun-groups';
import {
  addTwoAnimals,
  defineNounSet,
  definePictureSet,
  pickAnimalsWithActions,
  pickAnimalsWithFurniture,
  pickColoredObjects,
  pickSixRelatedNouns,
  pickSizedColoredObjects,
  pickThreeUnrelatedNouns,
} from '../scenes/picture-sets';
import type { LevelDefinition } from '../types';
import { createListVariants } from '../variants/command';

export const BASIC_LEVELS: LevelDefinition[] = [
  {
    title: 'Noun, field of three',
    concepts: ['object names'],
    keywordCount: 1,
    variants: createListVariants(1, pickThreeUnrelatedNouns),
  },
  {
    title: 'Noun, related foils',
    concepts: ['names within a group'],
    keywordCount: 1,
    variants: createListVariants(1, pickSixRelatedNouns),
  },
  {
    title: 'Size + noun',
    concepts: ['big', 'little'],
    keywordCount: 2,
    variants: createListVariants(1, definePictureSet(OBJECTS, { noun: 2, size: 2 })),
  },
  {
    title: 'Color + noun',
    concepts: ['red', 'blue', 'yellow'],
    keywordCount: 2,
    variants: createListVariants(1, definePictureSet(COLORABLE_OBJECTS, { noun: 2, color: 3 })),
  },
  {
    title: 'Agent + action',
    concepts: ['reading', 'cooking', 'painting', 'swimming'],
    keywordCount: 2,
    variants: createListVariants(1, definePictureSet(ACTION_ANIMALS, { noun: 2, action: 3 })),
  },
  {
    title: 'Two objects',
    concepts: ['and'],
    keywordCount: 2,
    variants: createListVariants(2, defineNounSet(6)),
  },
  {
    title: 'Size + color + noun',
    concepts: ['size with color'],
    keywordCount: 3,
    variants: createListVariants(1, pickSizedColoredObjects),
  },
  {
    title: 'Size + agent + action',
    concepts: ['size with action'],
    keywordCount: 3,
    variants: createListVariants(
      1,
      definePictureSet(ACTION_ANIMALS, { noun: 2, size: 2, action: 2 }),
    ),
  },
  {
    title: 'Noun + place',
    concepts: ['on', 'under'],
    keywordCount: 3,
    variants: createListVariants(1, pickAnimalsWithFurniture),
  },
  {
    title: 'Three objects',
    concepts: ['holding a list'],
    keywordCount: 3,
    variants: createListVariants(3, defineNounSet(8)),
  },
  {
    title: 'Two objects, one attribute each',
    concepts: ['matching each color to its noun'],
    keywordCount: 4,
    variants: createListVariants(2, pickColoredObjects),
  },
  {
    title: 'Two agents with actions',
    concepts: ['matching each action to its agent'],
    keywordCount: 4,
    variants: createListVariants(2, pickAnimalsWithActions),
  },
  {
    title: 'Three objects, two described',
    concepts: ['color within a list'],
    keywordCount: 5,
    variants: createListVariants(3, addTwoAnimals(pickColoredObjects)),
  },
  {
    title: 'Two objects, two attributes each',
    concepts: ['size and color, twice'],
    keywordCount: 6,
    variants: createListVariants(2, pickSizedColoredObjects),
  },
  {
    title: 'Two objects with places',
    concepts: ['on and under, twice'],
    keywordCount: 6,
    variants: createListVariants(2, pickAnimalsWithFurniture),
  },
];
