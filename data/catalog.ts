import memoize from 'lodash/memoize';

import { CATEGORY_IDS, type CategoryId } from '@/lib/domain/catalog/categories';
import type { CategoryCatalog } from '@/lib/domain/catalog/category-catalog';
import type { Exercise, Level } from '@/lib/domain/catalog/exercise';
import type { Scene } from '@/lib/domain/catalog/scene';

type IndexedCatalog = CategoryCatalog & {
  exercisesById: Map<string, Exercise>;
  scenesById: Map<string, Scene>;
};

// Unlike an import, `require` evaluates a file on the first call, which keeps it out of the launch.
const CATALOG_LOADERS: Record<CategoryId, () => CategoryCatalog> = {
  basic: () => require('./catalog/basic.json'),
  quantSpatial: () => require('./catalog/quantSpatial.json'),
  temporal: () => require('./catalog/temporal.json'),
  conditional: () => require('./catalog/conditional.json'),
};

const loadCatalog = memoize((categoryId: CategoryId): IndexedCatalog => {
  const catalog = CATALOG_LOADERS[categoryId]();
  return {
    ...catalog,
    exercisesById: new Map(catalog.exercises.map((exercise) => [exercise.id, exercise])),
    scenesById: new Map(catalog.scenes.map((scene) => [scene.id, scene])),
  };
});

export function getLevels(categoryId: CategoryId): Level[] {
  return loadCatalog(categoryId).levels;
}

/** Returns the level's exercises in catalog order, which is a sequence of balanced blocks. */
export function getLevelExercises(categoryId: CategoryId, level: number): Exercise[] {
  return loadCatalog(categoryId).exercises.filter((exercise) => exercise.level === level);
}

/** Loads only the category that `id` starts with, as in `basic-3-07`. */
export function findExercise(id: string): Exercise | undefined {
  const categoryId = CATEGORY_IDS.find((candidate) => id.startsWith(`${candidate}-`));
  return categoryId && loadCatalog(categoryId).exercisesById.get(id);
}

export function getExercise(id: string): Exercise {
  const exercise = findExercise(id);
  if (!exercise) throw new Error(`The catalog has no exercise with id "${id}".`);
  return exercise;
}

export function getScene(exercise: Exercise): Scene {
  const scene = loadCatalog(exercise.categoryId).scenesById.get(exercise.sceneId);
  if (!scene) throw new Error(`The catalog has no scene with id "${exercise.sceneId}".`);
  return scene;
}
