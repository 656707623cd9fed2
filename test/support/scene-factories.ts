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
