export const COLORABLE_OBJECTS = [
  'ball',
  'cup',
  'hat',
  'sock',
  'car',
  'bus',
  'kite',
  'book',
  'shoe',
  'boat',
  'balloon',
  'flower',
] as const;
export const ACTION_ANIMALS = [
  'dog',
  'cat',
  'pig',
  'cow',
  'rabbit',
  'bear',
  'horse',
  'monkey',
] as const;
export const ANIMALS = [...ACTION_ANIMALS, 'duck', 'turtle', 'elephant', 'fish'] as const;
export const FOODS = [
  'apple',
  'cookie',
  'banana',
  'carrot',
  'egg',
  'strawberry',
  'lemon',
  'cupcake',
] as const;
export const OTHER_OBJECTS = ['tree', 'house', 'key', 'spoon', 'table', 'bed'] as const;
export const NOUNS = [...COLORABLE_OBJECTS, ...ANIMALS, ...FOODS, ...OTHER_OBJECTS] as const;

export const ITEM_COLORS = ['red', 'blue', 'yellow'] as const;
export const ITEM_SIZES = ['big', 'little'] as const;
export const ACTIONS = ['reading', 'swimming', 'cooking', 'painting'] as const;

export type ActionAnimal = (typeof ACTION_ANIMALS)[number];
export type Noun = (typeof NOUNS)[number];
export type ItemColor = (typeof ITEM_COLORS)[number];
export type ItemSize = (typeof ITEM_SIZES)[number];
export type Action = (typeof ACTIONS)[number];
