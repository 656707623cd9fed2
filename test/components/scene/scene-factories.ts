import { getLevelExercises, getLevels, getScene } from '@/data/catalog';
import { CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import type { Scene, SceneItem } from '@/lib/domain/catalog/scene';

export function createSceneItem(overrides: Partial<SceneItem> = {}): SceneItem {
  const noun = overrides.noun ?? 'apple';
  return {
    id: noun,
    label: noun,
    noun,
    selectable: true,
    x: 0,
    y: 0,
    w: 0.47,
    h: 0.25,
    ...overrides,
  };
}

export function createScene(items: SceneItem[]): Scene {
  return { id: 'scene-1', imageAsset: 'farm', items, decorations: [] };
}

export function getCatalogItems(): SceneItem[] {
  return CATEGORY_IDS.flatMap((categoryId) =>
    getLevels(categoryId).flatMap(({ level }) => getLevelExercises(categoryId, level)),
  ).flatMap((exercise) => getScene(exercise).items);
}
