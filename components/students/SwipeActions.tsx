import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/components/common/Button';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

type Props = { onEdit: () => void; onDelete: () => void; children: ReactNode };

/** Reveals Edit and Delete when `children` is swiped to the left. */
export function SwipeActions({ onEdit, onDelete, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  // The closed row covers the buttons, so screen readers and keyboards must not reach them.
  const buttonProps = {
    tabIndex: isOpen ? 0 : -1,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          <Button label="Edit" icon="pencil" onPress={() => runAction(onEdit)} {...buttonProps} />
          <Button
            label="Delete"
            icon="trash"
            variant="danger"
            onPress={() => runAction(onDelete)}
            {...buttonProps}
          />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, backgroundColor: colors.surfaceTint },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
