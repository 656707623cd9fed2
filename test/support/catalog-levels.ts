import chunk from 'lodash/chunk';

import { getLevelExercises, getLevels, getScene } from '@/data/catalog';
import { CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import { type Exercise, EXERCISE_BLOCK_SIZE } from '@/lib/domain/catalog/exercise';

import { PASSING_SCORE } from './guessing';
import { solveDirection } from './solver/solve-direction';

/** Every level of the committed catalog, with a short `name` such as B1, Q12, T8 or C15. */
export const LEVELS = CATEGORY_IDS.flatMap((categoryId) =>
  getLevels(categoryId).map(({ level }) => {
    const exercises = getLevelExercises(categoryId, level);
    const name = `${categoryId[0].toUpperCase()}${level}`;
    return { name, categoryId, exercises, blocks: chunk(exercises, EXERCISE_BLOCK_SIZE) };
  }),
);

export const EXERCISES = LEVELS.flatMap(({ exercises }) => exercises);

export const SCENE_ITEMS = EXERCISES.flatMap((exercise) => getScene(exercise).items);

export function getLevel(name: string) {
  return LEVELS.find((level) => level.name === name)!;
}

/** Returns the names of the levels with a block that a guess passes. */
export function listLevelsPassedByGuess(isGuessCorrect: (exercise: Exercise) => boolean) {
  return LEVELS.filter(({ blocks }) =>
    blocks.some((block) => block.filter(isGuessCorrect).length >= PASSING_SCORE),
  ).map(({ name }) => name);
}

export function solveExercise(exercise: Exercise) {
  return solveDirection(exercise.text, getScene(exercise));
}

export function getTargets(exercise: Exercise) {
  const { items } = getScene(exercise);
  return exercise.expectedTaps.map((itemId) => items.find(({ id }) => id === itemId)!);
}

/** Returns the lowercase words of `text`, at the indexes that highlight cues use. */
export function splitWords(text: string) {
  return text.split(' ').map((word) => word.toLowerCase().replace(/\W/g, ''));
}

/** Returns the id and text of each exercise that fails `isValid`, for a readable test failure. */
export function listViolations(exercises: Exercise[], isValid: (exercise: Exercise) => boolean) {
  return exercises.filter((exercise) => !isValid(exercise)).map(({ id, text }) => `${id}: ${text}`);
}
