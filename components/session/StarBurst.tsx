import times from 'lodash/times';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';

const STAR_COUNT = 14;
const BURST_TIMING = { duration: 1100, easing: Easing.out(Easing.quad) };
const OUTER_STAR = { radius: 165, size: 52, color: 'reward' } as const;
const INNER_STAR = { radius: 110, size: 34, color: 'surface' } as const;

type Props = { isActive: boolean };

/** Stars that spread from the parent's center and fade, once each time `isActive` becomes true. */
export function StarBurst({ isActive }: Props): ReactElement {
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.85, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.2 + 0.8 * progress.get() }, { rotate: `${30 * progress.get()}deg` }],
  }));

  useEffect(() => {
    // Under reduced motion withTiming jumps to its end, where the stars are invisible.
    progress.set(isActive ? withTiming(1, BURST_TIMING) : 0);
  }, [isActive, progress]);

  return (
    <Animated.View aria-hidden style={[styles.burst, burstStyle]}>
      {times(STAR_COUNT, (index) => {
        const { radius, size, color } = index % 2 === 0 ? OUTER_STAR : INNER_STAR;
        const transform = [{ rotate: `${(360 * index) / STAR_COUNT}deg` }, { translateY: -radius }];
        return (
          <View key={index} style={[styles.star, { transform }]}>
            <Icon name="star" color={color} size={size} />
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  star: { position: 'absolute' },
});
