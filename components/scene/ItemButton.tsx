import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/constants/spacing';

/** Larger than any screen: Pressable repeats `onPressIn` when a touch leaves this range and returns. */
const PRESS_RETENTION_OFFSET = 10_000;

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

  function handlePressIn(): void {
    hasActivatedRef.current = true;
    onActivate();
  }

  // TalkBack and hardware keyboards send `onPress` without `onPressIn`.
  function handlePress(): void {
    if (!hasActivatedRef.current) onActivate();
    hasActivatedRef.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
