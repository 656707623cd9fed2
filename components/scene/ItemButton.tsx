import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Point } from '@/lib/domain/games/game-math';

import type { Frame } from './pictures/layer';
import { isOutsideFrame } from './scene-layout';

type Props = {
  label: string;
  isSelected: boolean;
  frame: Frame;
  style: StyleProp<ViewStyle>;
  onActivate: () => void;
  /** `point` is in dp from the scene's top left corner, as `frame` is. */
  onTouchOutside: (point: Point) => void;
  children: ReactNode;
};

/** Activates on touch-down, because young children often hold or slide instead of tapping. */
export function ItemButton({
  label,
  isSelected,
  frame,
  style,
  onActivate,
  onTouchOutside,
  children,
}: Props): ReactElement {
  const hasActivatedRef = useRef(false);

  // Unlike `onPressIn`, this also arrives while the child's other hand holds another picture.
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { touches, locationX, locationY } = nativeEvent;
    const point = { x: frame.left + locationX, y: frame.top + locationY };
    // Android sends every later finger to the view that the first finger touched.
    if (touches.length > 1 && isOutsideFrame(point, frame)) return onTouchOutside(point);

    hasActivatedRef.current = true;
    onActivate();
  }

  // TalkBack and hardware keyboards send `onPress` without a touch.
  function handlePress(): void {
    if (!hasActivatedRef.current) onActivate();
    hasActivatedRef.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onTouchStart={handleTouchStart}
      onPress={handlePress}
      style={[style, frame]}
    >
      {children}
    </Pressable>
  );
}
