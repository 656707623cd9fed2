import { type Drawing, requireOne } from './drawing';
import { resolveReference } from './references';

type Clause = { marker?: string; itemIds: string[] };

const CLAUSE_SEPARATOR = /, (?:but )?|(?<!between the \w+) and | (?=(?:before|after) you)/;
const CLAUSE =
  /^(?:(first|then|before|after) )?(?:you )?(?:touch )?(.+?)(?: (first|second|last))?$/;

function parseClause(text: string, drawing: Drawing): Clause {
  const [, leadingMarker, phrase, trailingMarker] = CLAUSE.exec(text)!;
  const itemIds = resolveReference(phrase, drawing).map(({ id }) => id);
  return { marker: leadingMarker ?? trailingMarker, itemIds };
}

function listPermutations(values: string[]): string[][] {
  if (values.length <= 1) return [values];
  return values.flatMap((head) =>
    listPermutations(values.filter((value) => value !== head)).map((tail) => [head, ...tail]),
  );
}

function satisfiesSentence(taps: string[], clauses: Clause[]) {
  const tapIndexes = clauses.map(({ itemIds }) => taps.indexOf(itemIds[0]));
  const mainTapIndex = tapIndexes[clauses.findIndex(({ marker }) => !marker)];
  return clauses.every(({ marker }, clauseIndex) => {
    const tapIndex = tapIndexes[clauseIndex];
    switch (marker) {
      case 'first':
        return tapIndex === 0;
      case 'second':
        return tapIndex === 1;
      case 'last':
        return tapIndex === taps.length - 1;
      case 'then':
        return tapIndexes[clauseIndex - 1] < tapIndex;
      case 'before':
        return mainTapIndex < tapIndex;
      case 'after':
        return mainTapIndex > tapIndex;
      default:
        return true;
    }
  });
}

/** Solves lowercase `text` without a condition by trying every tap order; exactly one must fit. */
export function solveCommand(text: string, drawing: Drawing) {
  const sentences = text
    .split('. ')
    .map((sentence) =>
      sentence.split(CLAUSE_SEPARATOR).map((clause) => parseClause(clause, drawing)),
    );
  const mentions = sentences.flat().flatMap(({ itemIds }) => itemIds);
  if (new Set(mentions).size < mentions.length) throw new Error(`"${text}" names an item twice.`);

  const orderMatters = sentences.flat().some(({ marker }) => marker);
  if (!orderMatters) return { taps: [...mentions].sort(), orderMatters, mentions };

  const orders = listPermutations(mentions).filter((taps) =>
    sentences.every((clauses) => satisfiesSentence(taps, clauses)),
  );
  return { taps: requireOne(orders, text), orderMatters, mentions };
}
