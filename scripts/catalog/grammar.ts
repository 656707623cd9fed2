import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import type { NounCount, Picture } from '@/lib/domain/catalog/scene';
import { type Noun, NOUNS } from '@/lib/domain/catalog/vocabulary';

const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five'];
const IRREGULAR_PLURALS: Partial<Record<Noun, string>> = {
  bus: 'buses',
  fish: 'fish',
  strawberry: 'strawberries',
};
const NOUNS_BY_PLURAL = new Map(NOUNS.map((noun) => [pluralizeNoun(noun), noun]));

export function pluralizeNoun(noun: Noun): string {
  return IRREGULAR_PLURALS[noun] ?? `${noun}s`;
}

export function addIndefiniteArticle(noun: Noun): string {
  return `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
}

export function formatNounCount({ noun, count }: NounCount): string {
  return `${NUMBER_WORDS[count]} ${count === 1 ? noun : pluralizeNoun(noun)}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(phrases: string[]): string {
  return compact([phrases.slice(0, -1).join(', '), phrases.at(-1)]).join(' and ');
}

/** Capitalizes each sentence of a draft's `text` and adds the final period. */
export function formatSentences(text: string): string {
  return `${text.split('. ').map(upperFirst).join('. ')}.`;
}

/** Returns a noun phrase without an article that names every attribute of `picture`. */
export function describePicture(picture: Picture): string {
  return compact([
    picture.size,
    picture.color,
    picture.noun === 'group' ? 'picture' : picture.noun,
    picture.action && `that is ${picture.action}`,
    picture.spatialRelation && `${picture.spatialRelation} the ${picture.referenceNoun}`,
    picture.contents && `with ${formatList(picture.contents.map(formatNounCount))}`,
  ]).join(' ');
}

/** Returns the words of a draft's `text` without punctuation, with nouns in the singular. */
export function listWords(text: string): string[] {
  return text
    .replace(/[.,]/g, '')
    .split(' ')
    .map((word) => NOUNS_BY_PLURAL.get(word) ?? word);
}

export function listShownNouns({ noun, referenceNoun, contents = [] }: Picture): string[] {
  return compact([noun, referenceNoun, ...contents.map((content) => content.noun)]);
}
