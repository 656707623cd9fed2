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

/** Returns the event of the newest of `fingerCount` fingers, located in dp from its target's corner. */
export function createTouchEvent({ fingerCount = 1, locationX = 0, locationY = 0 } = {}) {
  const touches = Array.from({ length: fingerCount }, (_, identifier) => ({ identifier }));
  return { nativeEvent: { touches, locationX, locationY } };
}

export function createScene(items: SceneItem[]): Scene {
  return { id: 'scene-1', imageAsset: 'farm', items, decorations: [] };
}
