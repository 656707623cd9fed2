import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  label: string;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  onActivate: () => void;
  children: ReactNode;
};

/** Activates on touch-down, because young children often hold or slide instead of tapping. */
export function ItemButton({
  label,
  isSelected,
  style,
  onActivate,
  children,
}: Props): ReactElement {
  const hasActivatedRef = useRef(false);

  // Unlike `onPressIn`, this also arrives while the child's other hand holds another picture.
  function handleTouchStart(): void {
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
      style={style}
    >
      {children}
    </Pressable>
  );
}
