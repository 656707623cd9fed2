import { LINE_ORDINALS, SHELF_NAMES, SIDES } from '../scenes/layouts';
import type { Draft, LevelDefinition, Random, Variant } from '../types';
import {
  createExclusionDraft,
  createNumberDraft,
  createQuantifierDraft,
  createSuperlativeDraft,
  PLATE_COUNTS,
} from '../variants/quantity-drafts';
import {
  createAdjacentDraft,
  createBetweenDraft,
  createColorOrdinalDraft,
  createDistanceDraft,
  createOrdinalDraft,
  createShelfDraft,
  createSideDraft,
  createTwoPositionDraft,
} from '../variants/spatial-drafts';

/** Returns a variant for each of `values`, which `createDraft` takes as its second argument. */
function createVariants<Value extends string | number>(
  createDraft: (random: Random, value: Value) => Draft,
  values: readonly Value[],
): Variant[] {
  return values.map((value) => ({
    answerPattern: value,
    createDraft: (random) => createDraft(random, value),
  }));
}

export const QUANT_SPATIAL_LEVELS: LevelDefinition[] = [
  {
    title: 'All and both',
    concepts: ['all', 'both'],
    keywordCount: 2,
    variants: createVariants(createQuantifierDraft, ['all the', 'both']),
  },
  {
    title: 'Top, middle, bottom',
    concepts: ['top', 'middle', 'bottom'],
    keywordCount: 2,
    variants: createVariants(createShelfDraft, SHELF_NAMES),
  },
  {
    title: 'How many',
    concepts: ['one to five'],
    keywordCount: 2,
    variants: createVariants(createNumberDraft, PLATE_COUNTS),
  },
  {
    title: 'Above and below',
    concepts: ['above', 'below'],
    keywordCount: 2,
    variants: createVariants(createAdjacentDraft, ['above', 'below']),
  },
  {
    title: 'Most and fewest',
    concepts: ['most', 'fewest'],
    keywordCount: 2,
    variants: createVariants(createSuperlativeDraft, ['most', 'fewest']),
  },
  {
    title: 'Place in line',
    concepts: ['first', 'second', 'third', 'last'],
    keywordCount: 2,
    variants: createVariants(createOrdinalDraft, LINE_ORDINALS),
  },
  {
    title: 'Closest and farthest',
    concepts: ['closest', 'farthest'],
    keywordCount: 3,
    variants: createVariants(createDistanceDraft, ['closest to', 'farthest from']),
  },
  {
    title: 'Between',
    concepts: ['everything', 'between'],
    keywordCount: 3,
    variants: createVariants(createBetweenDraft, [1, 2, 3]),
  },
  {
    title: 'Only and except',
    concepts: ['only', 'all except'],
    keywordCount: 3,
    variants: createVariants(createExclusionDraft, ['only', 'except']),
  },
  {
    title: 'Left and right',
    concepts: ['left', 'right'],
    keywordCount: 3,
    variants: createVariants(createSideDraft, SIDES),
  },
  {
    title: 'Counting within a group',
    concepts: ['first or second of one color'],
    keywordCount: 3,
    variants: createVariants(createColorOrdinalDraft, ['first', 'second']),
  },
  {
    title: 'Two positions',
    concepts: ['ordinals with left and right'],
    keywordCount: 4,
    variants: [{ createDraft: createTwoPositionDraft }],
  },
];
