import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { LEFT_TO_RIGHT } from '@/components/common/common-styles';
import { radii } from '@/constants/spacing';
import type { Scene } from '@/lib/domain/catalog/scene';
import type { Point } from '@/lib/domain/games/game-math';

import { Decoration } from './Decoration';
import { getFrame, isOutsideFrame, type Size } from './scene-layout';
import { SceneBackdrop } from './SceneBackdrop';
import { SceneItemView } from './SceneItemView';

/** The items in `itemIds` pulse once each time `key` changes. */
type SceneHighlight = { key: string; itemIds: string[] };

type Props = {
  scene: Scene;
  /** In tap order. */
  selectedItemIds: string[];
  /** While true, a pressed item is outlined at once, before `selectedItemIds` includes it. */
  isSelectionEnabled: boolean;
  /** Numbers the selected and the revealed items. */
  showsOrder: boolean;
  highlight: SceneHighlight | null;
  /** The expected taps in order, or empty while the answer is hidden. */
  revealedItemIds: string[];
  onItemPress: (itemId: string) => void;
};

export function SceneView({
  scene,
  selectedItemIds,
  isSelectionEnabled,
  showsOrder,
  highlight,
  revealedItemIds,
  onItemPress,
}: Props): ReactElement {
  const [sceneSize, setSceneSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout(event: LayoutChangeEvent): void {
    setSceneSize(event.nativeEvent.layout);
  }

  function pressItemAt(point: Point): void {
    const touchedItem = scene.items.find(
      (item) => item.selectable && !isOutsideFrame(point, getFrame(item, sceneSize)),
    );
    if (touchedItem) onItemPress(touchedItem.id);
  }

  return (
    <View testID="scene" style={[styles.scene, LEFT_TO_RIGHT]} onLayout={handleLayout}>
      <SceneBackdrop scene={scene} />
      {scene.decorations.map((decoration, index) => (
        <Decoration key={index} decoration={decoration} sceneSize={sceneSize} />
      ))}
      {scene.items.map((item) => (
        <SceneItemView
          key={`${scene.id}:${item.id}`}
          item={item}
          sceneSize={sceneSize}
          selectedIndex={selectedItemIds.indexOf(item.id)}
          revealedIndex={revealedItemIds.indexOf(item.id)}
          isSelectionEnabled={isSelectionEnabled}
          isAnswerShown={revealedItemIds.length > 0}
          showsOrder={showsOrder}
          highlightKey={highlight?.itemIds.includes(item.id) ? highlight.key : null}
          onPress={onItemPress}
          onTouchOutside={pressItemAt}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
});
