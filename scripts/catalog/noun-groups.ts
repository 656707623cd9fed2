import without from 'lodash/without';

import {
  ANIMALS,
  COLORABLE_OBJECTS,
  FOODS,
  type Noun,
  OTHER_OBJECTS,
} from '@/lib/domain/catalog/vocabulary';

export const NON_FOOD_OBJECTS: Noun[] = [...COLORABLE_OBJECTS, ...OTHER_OBJECTS];
export const OBJECTS: Noun[] = [...NON_FOOD_OBJECTS, ...FOODS];
export const SHELF_OBJECTS: Noun[] = without(OBJECTS, 'tree', 'house', 'table', 'bed');
export const LAND_ANIMALS: Noun[] = without(ANIMALS, 'fish');

/** Excludes the colorable objects, because a picture's `contents` carry no color. */
export const COUNTABLE_NOUNS: Noun[] = [...FOODS, ...ANIMALS, 'key', 'spoon'];
