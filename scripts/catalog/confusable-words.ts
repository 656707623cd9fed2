import type { Action, Noun } from '@/lib/domain/catalog/vocabulary';

import { describePicture, listWords } from './grammar';
import type { Draft } from './types';

const SIMILAR_SOUNDS: [Noun, Noun][] = [
  ['ball', 'balloon'],
  ['bear', 'bed'],
  ['boat', 'bed'],
  ['book', 'boat'],
  ['car', 'carrot'],
  ['car', 'cow'],
  ['cat', 'carrot'],
  ['cat', 'hat'],
  ['cat', 'kite'],
  ['cup', 'cupcake'],
  ['dog', 'duck'],
  ['horse', 'house'],
  ['key', 'cookie'],
  ['key', 'monkey'],
  ['key', 'tree'],
  ['spoon', 'balloon'],
];

const SIMILAR_PICTURES: [Noun, Noun][] = [
  ['cat', 'dog'],
  ['egg', 'balloon'],
  ['lemon', 'ball'],
  ['lemon', 'balloon'],
];

/** Alike only at the small size of counted items. */
const SIMILAR_COUNTED_PICTURES: [Noun, Noun][] = [['apple', 'strawberry']];

/** The action's prop shows or resembles the noun, or the noun suggests the action. */
const RELATED_ACTIONS: [Noun, Action][] = [
  ['boat', 'swimming'],
  ['book', 'reading'],
  ['cookie', 'cooking'],
  ['cup', 'cooking'],
  ['duck', 'swimming'],
  ['egg', 'cooking'],
  ['fish', 'swimming'],
  ['hat', 'cooking'],
  ['spoon', 'cooking'],
];

const CONFUSABLE_PAIRS = [...SIMILAR_SOUNDS, ...SIMILAR_PICTURES, ...RELATED_ACTIONS];

/** Returns every word that `draft` speaks or shows. */
export function collectWords({ text, layout }: Draft): Set<string> {
  const descriptions = layout.placements.map(({ picture }) => describePicture(picture));
  return new Set(listWords([text, ...descriptions].join(' ')));
}

export function hasConfusableWords(draft: Draft): boolean {
  const words = collectWords(draft);
  const hasCountedItems = draft.layout.placements.some(({ picture }) => picture.contents);
  const pairs = [...CONFUSABLE_PAIRS, ...(hasCountedItems ? SIMILAR_COUNTED_PICTURES : [])];
  return pairs.some(([first, second]) => words.has(first) && words.has(second));
}
