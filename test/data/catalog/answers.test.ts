import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { ACTIONS, ITEM_COLORS, ITEM_SIZES } from '@/lib/domain/catalog/vocabulary';
import { EXERCISES, LEVELS, listViolations, solveExercise } from '@/test/support/catalog-levels';
import { solveCommand } from '@/test/support/solver/commands';
import { parseBranches } from '@/test/support/solver/conditions';
import { isWordForNoun, listNouns, NUMBER_WORDS } from '@/test/support/solver/descriptions';
import { createDrawing, type Drawing } from '@/test/support/solver/drawing';
import { isCorrectAnswer } from '@/test/support/solver/solve-direction';

const CONTRASTING_WORDS: (readonly string[])[] = [
  ITEM_COLORS,
  ITEM_SIZES,
  ACTIONS,
  NUMBER_WORDS,
  ['on', 'under'],
  ['top', 'middle', 'bottom'],
  ['above', 'below'],
  ['most', 'fewest'],
  ['first', 'second', 'third', 'last'],
  ['closest', 'farthest'],
  ['left', 'right'],
];

/**
 * Every word but those that describe no target: "plate", "on" a side, "the red one", "touch it
 * first".
 */
const DESCRIBING_WORD = /\b(?!plate\b|on the (left|right)|one$|(?<!the )(first|second|last)\b)\w+/g;

const CONDITIONALS = EXERCISES.filter(({ categoryId }) => categoryId === 'conditional');

/** Returns the keywords of `command` that no replacement turns into another valid answer. */
function listRedundantKeywords(command: string, drawing: Drawing) {
  const { taps } = solveCommand(command, drawing);
  const wordGroups = [...CONTRASTING_WORDS, drawing.items.flatMap(listNouns)];
  return [...command.matchAll(DESCRIBING_WORD)]
    .filter(({ 0: word, index }) => {
      const group = wordGroups.find((words) => words.some((entry) => isWordForNoun(word, entry)));
      return group?.every((replacement) => {
        const changed = command.slice(0, index) + replacement + command.slice(index + word.length);
        const solution = attempt(() => solveCommand(changed, drawing));
        return solution instanceof Error || isEqual(solution.taps, taps);
      });
    })
    .map(([word]) => word);
}

function needsEveryKeyword(exercise: Exercise) {
  const drawing = createDrawing(getScene(exercise));
  return parseBranches(exercise.text).every(
    ({ command }) => listRedundantKeywords(command, drawing).length === 0,
  );
}

describe.each(LEVELS)('$name', ({ exercises }) => {
  it('has expectedTaps as the only answer to each direction', () => {
    const violations = listViolations(exercises, (exercise) =>
      isCorrectAnswer(exercise.text, getScene(exercise), exercise.expectedTaps),
    );

    expect(violations).toEqual([]);
  });

  it('has, for each word that describes a target, an item that differs in that word alone', () => {
    expect(listViolations(exercises, needsEveryKeyword)).toEqual([]);
  });
});

it('detects a color that no other item of the noun contrasts', () => {
  const bounds = { x: 0, y: 0, w: 0.5, h: 0.5 };
  const drawing: Drawing = {
    items: [
      { id: 'a', noun: 'cup', color: 'red', ...bounds },
      { id: 'b', noun: 'hat', color: 'red', ...bounds },
    ],
    decorations: [],
  };

  expect(listRedundantKeywords('touch the red cup', drawing)).toEqual(['red']);
});

it('sets orderMatters exactly where the direction gives an order', () => {
  const violations = listViolations(
    EXERCISES,
    (exercise) => exercise.orderMatters === solveExercise(exercise).orderMatters,
  );

  expect(violations).toEqual([]);
});

it('lists the taps of each branch not taken as alternateTaps', () => {
  const violations = listViolations(EXERCISES, (exercise) =>
    isEqual(exercise.alternateTaps, solveExercise(exercise).alternateTaps),
  );

  expect(violations).toEqual([]);
});

describe('a conditional', () => {
  function listNamedIds({ expectedTaps, alternateTaps }: Exercise) {
    return [...expectedTaps, ...alternateTaps.flat()];
  }

  it('names different items in each branch', () => {
    const violations = listViolations(CONDITIONALS, (exercise) => {
      const namedIds = listNamedIds(exercise);
      return new Set(namedIds).size === namedIds.length;
    });

    expect(violations).toEqual([]);
  });

  it('has a distractor that no branch names', () => {
    const violations = listViolations(CONDITIONALS, (exercise) =>
      getScene(exercise).items.some(
        ({ id, selectable }) => selectable && !listNamedIds(exercise).includes(id),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('never asks for a condition item', () => {
    const violations = listViolations(CONDITIONALS, (exercise) =>
      getScene(exercise).items.every(
        ({ id, selectable }) => selectable || !listNamedIds(exercise).includes(id),
      ),
    );

    expect(violations).toEqual([]);
  });
});
