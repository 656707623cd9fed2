import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import {
  ERROR_KINDS,
  type ErrorKind,
  PICTURE_ATTRIBUTES,
  type PictureAttribute,
  type Trial,
} from '../records/trial';

export const PATTERN_MIN_MISS_COUNT = 5;

export type ErrorPatterns = {
  missCount: number;
  unclassifiedCount: number;
  /** The most frequent first. Empty when too few misses are classified to make a pattern. */
  kinds: { kind: ErrorKind; count: number }[];
  /** The most frequent first. One wrong picture can differ in several attributes. */
  attributes: { attribute: PictureAttribute; count: number }[];
};

export function findErrorPatterns(trials: Trial[]): ErrorPatterns {
  const misses = trials.filter((trial) => trial.result === 'incorrect');
  const errors = misses.flatMap((trial) => trial.errorClassification ?? []);
  const patternErrors = errors.length >= PATTERN_MIN_MISS_COUNT ? errors : [];
  const kinds = ERROR_KINDS.map((kind) => ({
    kind,
    count: sumBy(patternErrors, (error) => Number(error.kind === kind)),
  }));
  const attributes = PICTURE_ATTRIBUTES.map((attribute) => ({
    attribute,
    count: sumBy(patternErrors, (error) => Number(error.attributes.includes(attribute))),
  }));
  return {
    missCount: misses.length,
    unclassifiedCount: misses.length - errors.length,
    kinds: rankByCount(kinds),
    attributes: rankByCount(attributes),
  };
}

function rankByCount<Row extends { count: number }>(rows: Row[]): Row[] {
  return orderBy(rows, 'count', 'desc').filter(({ count }) => count > 0);
}
