import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/spacing';
import { PLAY_DURATION_MS } from '@/lib/domain/games/game-clock';
import type { GameState } from '@/lib/domain/games/game-state';

type Props<State> = { state: SharedValue<State> };

/** A bar that empties, which a child who cannot read numbers understands. */
export function GameTimer<State extends GameState>({ state }: Props<State>): ReactElement {
  // Unlike a changing width, a transform needs no layout pass.
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(-100 * state.get().timeMs) / PLAY_DURATION_MS}%` }],
  }));
  const remainingSeconds = useDerivedValue(() =>
    Math.max(Math.round((PLAY_DURATION_MS - state.get().timeMs) / 1000), 0),
  );
  // Animated props go straight to the native view, which does not know `aria-valuetext`.
  const valueProps = useAnimatedProps(() => {
    const seconds = remainingSeconds.get();
    return { accessibilityValue: { text: seconds === 1 ? '1 second' : `${seconds} seconds` } };
  });

  return (
    <Animated.View
      accessible
      role="timer"
      aria-label="Time left"
      animatedProps={valueProps}
      style={styles.timer}
    >
      <Icon name="timer-outline" />
      <View style={styles.track}>
        <Animated.View testID="timer-bar" style={[styles.bar, barStyle]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
});
