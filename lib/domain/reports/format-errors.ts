import { type ErrorPatterns, PATTERN_MIN_MISS_COUNT } from './error-patterns';
import type { ErrorClassification, ErrorKind, PictureAttribute } from '../records/trial';
import { formatCount } from '../text/format-count';

export const UNCLASSIFIED_LABEL = 'Unclassified';

export const ERROR_KIND_LABELS: Record<ErrorKind, string> = {
  wrongOrder: 'Wrong order',
  missedStep: 'Missed step',
  extraStep: 'Extra step',
  otherBranch: 'Other branch',
  wrongPicture: 'Wrong picture',
};

/** Each completes "7 of 9 misses ...". */
const ERROR_KIND_PREDICATES: Record<ErrorKind, string> = {
  wrongOrder: 'were the right pictures in the wrong order',
  missedStep: 'left out a step',
  extraStep: 'added an extra step',
  otherBranch: 'followed the other branch of the condition',
  wrongPicture: 'included a wrong picture',
};

const ATTRIBUTE_LABELS: Record<PictureAttribute, string> = {
  noun: 'object',
  color: 'color',
  size: 'size',
  action: 'action',
  spatialRelation: 'place',
  count: 'number',
  position: 'position',
};

/** Returns a sentence for the most frequent kind, or for each of several that tie. */
export function listPatternSentences({ missCount, kinds }: ErrorPatterns): string[] {
  return kinds
    .filter(({ count }) => count > 1 && count === kinds[0].count)
    .map(({ kind, count }) => `${count} of ${missCount} misses ${ERROR_KIND_PREDICATES[kind]}.`);
}

/** Returns the pattern, or why there is none. */
export function describeErrorPatterns(patterns: ErrorPatterns): string {
  const misses = formatCount(patterns.missCount, 'miss', 'misses');
  if (patterns.kinds.length === 0) {
    return `${misses}. A pattern needs at least ${PATTERN_MIN_MISS_COUNT} classified misses.`;
  }
  return listPatternSentences(patterns).join(' ') || `${misses}, with no kind repeated.`;
}

export function listErrorNotes({ attributes, unclassifiedCount }: ErrorPatterns): string[] {
  const notes = [];
  if (attributes.length > 0) {
    const labels = attributes.map(
      ({ attribute, count }) => `${ATTRIBUTE_LABELS[attribute]} (${count})`,
    );
    notes.push(`Wrong pictures differed in ${labels.join(', ')}.`);
  }
  if (unclassifiedCount > 0) {
    const subject = formatCount(unclassifiedCount, 'miss is', 'misses are');
    notes.push(`${subject} unclassified, because no wrong tap was recorded.`);
  }
  return notes;
}

export function formatAttributes(attributes: PictureAttribute[]): string {
  return attributes.map((attribute) => ATTRIBUTE_LABELS[attribute]).join(', ');
}

/** Returns "Wrong order" or "Wrong picture (color, size)". */
export function formatError(error: ErrorClassification | null): string {
  if (!error) return UNCLASSIFIED_LABEL;
  const label = ERROR_KIND_LABELS[error.kind];
  return error.attributes.length === 0 ? label : `${label} (${formatAttributes(error.attributes)})`;
}
