import sortBy from 'lodash/sortBy';

import { countContents, filterByDescription, NUMBER_WORDS } from './descriptions';
import {
  type Drawing,
  type DrawnItem,
  getCenter,
  isWithin,
  listDecorations,
  requireOne,
} from './drawing';

/** `words` are the capture groups of the rule's pattern. */
type Resolver = (drawing: Drawing, ...words: string[]) => DrawnItem[];

const ORDINAL_INDEXES: Record<string, number> = { first: 0, second: 1, third: 2, last: -1 };
const SHELF_INDEXES: Record<string, number> = { top: 0, middle: 1, bottom: 2 };
/** Width over height of the scene on a tall phone and on a tablet. */
const ASPECT_RATIOS = [0.65, 1.3];
/** Distances within this ratio of each other look alike. */
const MIN_DISTANCE_RATIO = 1.5;

function findItem({ items }: Drawing, description: string) {
  return requireOne(filterByDescription(items, description), description);
}

/** Returns the items in the vertical strip of `area`, from the top. */
function listColumn({ items }: Drawing, { x, w }: { x: number; w: number }) {
  return sortBy(
    items.filter((item) => isWithin(item, { x, w, y: 0, h: 1 })),
    'y',
  );
}

const resolveDescription: Resolver = ({ items }, description) =>
  filterByDescription(items, description);

const resolveBoth: Resolver = ({ items }, noun) => {
  const matches = filterByDescription(items, noun);
  return matches.length === 2 ? matches : [];
};

const resolveExcept: Resolver = ({ items }, noun, color) => {
  const matches = filterByDescription(items, noun);
  const exception = requireOne(
    matches.filter((item) => item.color === color),
    `the ${color} one`,
  );
  return matches.filter((item) => item !== exception);
};

const resolveBetween: Resolver = (drawing, ...nouns) => {
  const [upper, lower] = sortBy(
    nouns.map((noun) => findItem(drawing, noun)),
    'y',
  );
  const column = listColumn(drawing, upper);
  return column.includes(lower) ? column.filter(({ y }) => y > upper.y && y < lower.y) : [];
};

const resolveCount: Resolver = ({ items }, numberWord, noun) =>
  filterByDescription(items, 'plate').filter(
    (plate) => NUMBER_WORDS[countContents(plate, noun) - 1] === numberWord,
  );

const resolveSuperlative: Resolver = ({ items }, superlative, noun) => {
  const counts = items.map((item) => countContents(item, noun));
  // A picture with none and the picture with the lowest count above zero can both be "fewest".
  const acceptedCounts =
    superlative === 'most' ? [Math.max(...counts)] : [0, Math.min(...counts.filter(Boolean))];
  return items.filter((_, index) => acceptedCounts.includes(counts[index]));
};

const resolveAdjacent: Resolver = (drawing, relation, noun) => {
  const referenceItem = findItem(drawing, noun);
  const column = listColumn(drawing, referenceItem);
  const targetIndex = column.indexOf(referenceItem) + (relation === 'above' ? -1 : 1);
  return column.filter((_, index) => index === targetIndex);
};

const resolveShelf: Resolver = (drawing, description, shelfName) => {
  const shelf = sortBy(listDecorations(drawing, 'shelf'), 'y')[SHELF_INDEXES[shelfName]];
  return filterByDescription(drawing.items, description).filter((item) => isWithin(item, shelf));
};

/** Counts from each start flag, so the result has one item for each line that fits. */
const resolveOrdinal: Resolver = (drawing, ordinal, description) =>
  listDecorations(drawing, 'startFlag').flatMap((flag) => {
    const matches = filterByDescription(listColumn(drawing, flag), description);
    return sortBy(matches, ({ y }) => Math.abs(y - flag.y)).at(ORDINAL_INDEXES[ordinal]) ?? [];
  });

function filterBySide(items: DrawnItem[], side: string) {
  return items.filter((item) =>
    side === 'left' ? getCenter(item).x <= 0.5 : getCenter(item).x >= 0.5,
  );
}

const resolveSide: Resolver = ({ items }, description, side) =>
  filterBySide(filterByDescription(items, description), side);

const resolveOrdinalOnSide: Resolver = (drawing, ordinal, side) =>
  filterBySide(resolveOrdinal(drawing, ordinal, 'picture'), side);

/** Returns every item that is, or nearly is, the closest or the farthest on some screen. */
const resolveDistance: Resolver = (drawing, description, superlative, referenceNoun) => {
  const origin = getCenter(findItem(drawing, referenceNoun));
  const matches = filterByDescription(drawing.items, description);
  return matches.filter((_, index) =>
    ASPECT_RATIOS.some((aspectRatio) => {
      const distances = matches
        .map(getCenter)
        .map(({ x, y }) => Math.hypot((x - origin.x) * aspectRatio, y - origin.y));
      return superlative === 'closest'
        ? distances[index] < Math.min(...distances) * MIN_DISTANCE_RATIO
        : distances[index] > Math.max(...distances) / MIN_DISTANCE_RATIO;
    }),
  );
};

const PLURAL_RULES: [RegExp, Resolver][] = [
  [/^all the (\w+)$/, resolveDescription],
  [/^all the (\w+) except the (\w+) one$/, resolveExcept],
  [/^both (\w+)$/, resolveBoth],
  [/^everything between the (\w+) and the (\w+)$/, resolveBetween],
];

const SINGULAR_RULES: [RegExp, Resolver][] = [
  [/^the plate with just (\w+) (\w+)$/, resolveCount],
  [/^the picture with the (most|fewest) (\w+)$/, resolveSuperlative],
  [/^the picture just (above|below) the (\w+)$/, resolveAdjacent],
  [/^the (.+) (?:at|in) the (top|middle|bottom)$/, resolveShelf],
  [/^the (first|second|third|last) (.+) in line$/, resolveOrdinal],
  [/^the (first|second|third|last) picture on the (left|right)$/, resolveOrdinalOnSide],
  [/^the (.+) on the (left|right)$/, resolveSide],
  [/^the (.+) (closest|farthest) (?:to|from) the (\w+)$/, resolveDistance],
  [/^(?:only )?the (.+)$/, resolveDescription],
];

/** Returns the items that `phrase` refers to. A singular phrase must have exactly one. */
export function resolveReference(phrase: string, drawing: Drawing) {
  const rule = [...PLURAL_RULES, ...SINGULAR_RULES].find(([pattern]) => pattern.test(phrase));
  if (!rule) throw new Error(`Cannot parse the phrase "${phrase}".`);
  const [pattern, resolve] = rule;
  const matches = resolve(drawing, ...pattern.exec(phrase)!.slice(1));
  return PLURAL_RULES.includes(rule) && matches.length > 0
    ? matches
    : [requireOne(matches, phrase)];
}
