import { SceneView } from '@/components/scene/SceneView';

import { createScene, createSceneItem } from './scene-factories';

export const SCENE = createScene([
  createSceneItem({ noun: 'apple' }),
  createSceneItem({ noun: 'key', x: 0.5 }),
  createSceneItem({ noun: 'pig', y: 0.5, selectable: false }),
]);

export function createSceneView(props = {}) {
  return (
    <SceneView
      scene={SCENE}
      selectedItemIds={[]}
      isSelectionEnabled
      showsOrder={false}
      highlight={null}
      revealedItemIds={[]}
      onItemPress={() => {}}
      {...props}
    />
  );
}
