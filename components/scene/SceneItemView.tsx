import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { SceneItem } from '@/lib/domain/catalog/scene';
import type { Point } from '@/lib/domain/games/game-math';

import { HighlightPulse } from './HighlightPulse';
import { ItemButton } from './ItemButton';
import { ItemMark } from './ItemMark';
import { ItemPicture } from './ItemPicture';
import { getFrame, PICTURE_PADDING, type Size } from './scene-layout';

const REVEAL_INTERVAL_MS = 250;

type Props = {
  item: SceneItem;
  sceneSize: Size;
  /** The item's index among the selected items, or -1. */
  selectedIndex: number;
  /** The item's index in the revealed answer, or -1. */
  revealedIndex: number;
  isSelectionEnabled: boolean;
  isAnswerShown: boolean;
  showsOrder: boolean;
  highlightKey: string | null;
  onPress: (itemId: string) => void;
  onTouchOutside: (point: Point) => void;
};

export function SceneItemView({
  item,
  sceneSize,
  selectedIndex,
  revealedIndex,
  isSelectionEnabled,
  isAnswerShown,
  showsOrder,
  highlightKey,
  onPress,
  onTouchOutside,
}: Props): ReactElement {
  const isSelected = selectedIndex >= 0;
  const isRevealed = revealedIndex >= 0;
  const isDimmed = isAnswerShown && item.selectable && !isRevealed;
  const revealDelayMs = showsOrder ? revealedIndex * REVEAL_INTERVAL_MS : 0;
  const frame = getFrame(item, sceneSize);

  // The outline is always mounted, so that a touch can show it without a render or a layout.
  const isOutlined = useSharedValue(isSelected);
  const outlineStyle = useAnimatedStyle(() => ({ opacity: isOutlined.get() ? 1 : 0 }));

  // `isSelectionEnabled` is a dependency to remove the outline of a touch that came too late to count.
  useEffect(() => isOutlined.set(isSelected), [isOutlined, isSelected, isSelectionEnabled]);

  function handleActivate(): void {
    if (isSelectionEnabled) isOutlined.set(true);
    onPress(item.id);
  }

  const content = (
    <View style={styles.content}>
      <HighlightPulse pulseKey={highlightKey} glowTestID={`highlight-${item.id}`}>
        {/* Android would otherwise dim each layer by itself, and the layers would show through. */}
        <View collapsable={false} needsOffscreenAlphaCompositing style={isDimmed && styles.dimmed}>
          <ItemPicture item={item} sceneSize={sceneSize} />
        </View>
      </HighlightPulse>
      <Animated.View testID={`outline-${item.id}`} style={[StyleSheet.absoluteFill, outlineStyle]}>
        <ItemMark
          variant="selection"
          orderNumber={showsOrder && isSelected && !isRevealed ? selectedIndex + 1 : null}
          isDimmed={isAnswerShown}
        />
      </Animated.View>
      {isRevealed && (
        <Animated.View
          testID={`answer-${item.id}`}
          entering={FadeIn.delay(revealDelayMs)}
          style={StyleSheet.absoluteFill}
        >
          <ItemMark
            variant="answer"
            orderNumber={showsOrder ? revealedIndex + 1 : null}
            isDashed={!isSelected}
          />
        </Animated.View>
      )}
    </View>
  );

  return item.selectable ? (
    <ItemButton
      label={item.label}
      isSelected={isSelected}
      frame={frame}
      style={styles.item}
      onActivate={handleActivate}
      onTouchOutside={onTouchOutside}
    >
      {content}
    </ItemButton>
  ) : (
    <View
      accessible
      role="img"
      aria-label={item.label}
      style={[styles.item, styles.conditionItem, frame]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
  conditionItem: { justifyContent: 'center' },
  // react-native-svg does its own hit testing, which would compete with the button's.
  content: { padding: PICTURE_PADDING, pointerEvents: 'none' },
  dimmed: { opacity: 0.35 },
});
