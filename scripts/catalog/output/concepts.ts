import type { Draft } from '../types';

/** Reports pool accuracy by these names, so "first" in time and "first in line" are separate. */
const CONCEPT_PATTERNS: Record<string, RegExp> = {
  if: /\bif\b/,
  unless: /\bunless\b/,
  otherwise: /\botherwise\b/,
  not: /\bis not\b/,
  and: /\bif you see [^,]+ and\b/,
  or: /\bor\b/,
  before: /\bbefore\b/,
  after: /\bafter\b/,
  first: /(?<!the )\bfirst\b/,
  second: /(?<!the )\bsecond\b/,
  last: /(?<!the )\blast\b/,
  then: /\bthen\b/,
  all: /\ball the \w+$/,
  both: /\btouch both\b/,
  except: /\bexcept\b/,
  only: /\bonly\b/,
  number: /\bwith just\b/,
  most: /\bmost\b/,
  fewest: /\bfewest\b/,
  more: /\bmore\b/,
  fewer: /\bfewer\b/,
  'first in line': /\bthe first\b/,
  'second in line': /\bthe second\b/,
  'third in line': /\bthe third\b/,
  'last in line': /\bthe last\b/,
  top: /\btop\b/,
  middle: /\bmiddle\b/,
  bottom: /\bbottom\b/,
  above: /\babove\b/,
  below: /\bbelow\b/,
  between: /\bbetween\b/,
  closest: /\bclosest\b/,
  farthest: /\bfarthest\b/,
  left: /\bleft\b/,
  right: /\bright\b/,
  on: /\bon the (table|bed)\b/,
  under: /\bunder\b/,
  inside: /\binside\b/,
  outside: /\boutside\b/,
  size: /\b(big|little)\b/,
  color: /\b(red|blue|yellow)\b/,
  action: /\b(reading|swimming|cooking|painting)\b/,
};

/** The concept of a direction that has nothing but nouns, by its target count. */
const NOUN_LIST_CONCEPTS: Record<number, string> = {
  1: 'object names',
  2: 'two objects',
  3: 'three objects',
};

/** Returns the concepts that decide the answer, which excludes the branches not taken. */
export function listConcepts({ text, targets, alternateCommands = [] }: Draft): string[] {
  const decidingText = alternateCommands.reduce(
    (remainder, command) => remainder.replace(command.text, ''),
    text,
  );
  const concepts = Object.keys(CONCEPT_PATTERNS).filter((concept) =>
    CONCEPT_PATTERNS[concept].test(decidingText),
  );
  return concepts.length > 0 ? concepts : [NOUN_LIST_CONCEPTS[targets.length]];
}
