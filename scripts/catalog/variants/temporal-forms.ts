import type { CommandForm } from './command';
import { formatList } from '../grammar';

function defineOrderedForm(
  targetCount: number,
  formatText: CommandForm['formatText'],
): CommandForm {
  return { targetCount, orderMatters: true, formatText };
}

export const THEN = defineOrderedForm(2, ([first, last]) => `touch ${first}, then ${last}`);

export const FIRST_FORMS = [
  defineOrderedForm(2, ([first, last]) => `first touch ${first}, then ${last}`),
  defineOrderedForm(2, ([first, last]) => `touch ${last}, but first touch ${first}`),
];

export const FIRST_LAST_FORMS = [
  defineOrderedForm(2, ([first, last]) => `touch ${first} first and ${last} last`),
  defineOrderedForm(2, ([first, last]) => `touch ${last} last and ${first} first`),
];

export const MEDIAL_BEFORE = defineOrderedForm(
  2,
  ([first, last]) => `touch ${first} before you touch ${last}`,
);
export const MEDIAL_AFTER = defineOrderedForm(
  2,
  ([first, last]) => `touch ${last} after you touch ${first}`,
);
export const INITIAL_BEFORE = defineOrderedForm(
  2,
  ([first, last]) => `before you touch ${last}, touch ${first}`,
);
export const INITIAL_AFTER = defineOrderedForm(
  2,
  ([first, last]) => `after you touch ${first}, touch ${last}`,
);

/** Each half has both words and both mention orders, so a block of ten has five of each. */
export const BEFORE_AFTER_FORMS = [MEDIAL_BEFORE, MEDIAL_AFTER, INITIAL_BEFORE, INITIAL_AFTER];

const STEP_TAGS = ['first', 'second', 'last'];
const STEP_PERMUTATIONS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

export const TAGGED_STEP_FORMS = STEP_PERMUTATIONS.map((stepIndexes) =>
  defineOrderedForm(3, (phrases) => {
    const steps = stepIndexes.map((index) => `${phrases[index]} ${STEP_TAGS[index]}`);
    return `touch ${formatList(steps)}`;
  }),
);

/**
 * Ways to add a third step to a two-step form. This order keeps each mention order at three in ten
 * or fewer.
 */
const THIRD_STEP_FORMATTERS: ((pair: CommandForm, phrases: string[]) => string)[] = [
  (pair, [first, second, last]) => `${pair.formatText([first, second])}. touch ${last} last`,
  (pair, [first, second, last]) => `${pair.formatText([second, last])}. touch ${first} first`,
  (pair, [first, second, last]) => `touch ${first} first. ${pair.formatText([second, last])}`,
  (pair, [first, second, last]) => `touch ${last} last. ${pair.formatText([first, second])}`,
];

export const ONE_TIME_CLAUSE_FORMS = THIRD_STEP_FORMATTERS.flatMap((formatSteps) =>
  BEFORE_AFTER_FORMS.map((pair) => defineOrderedForm(3, (phrases) => formatSteps(pair, phrases))),
);

export const TWO_TIME_CLAUSE_FORMS = [
  defineOrderedForm(
    3,
    ([first, second, last]) =>
      `touch ${second} after you touch ${first}, but before you touch ${last}`,
  ),
  defineOrderedForm(
    3,
    ([first, second, last]) =>
      `before you touch ${last}, but after you touch ${first}, touch ${second}`,
  ),
  defineOrderedForm(
    3,
    ([first, second, last]) =>
      `after you touch ${first}, but before you touch ${last}, touch ${second}`,
  ),
  defineOrderedForm(
    3,
    ([first, second, last]) =>
      `touch ${second} before you touch ${last}, but after you touch ${first}`,
  ),
];
