import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Mascot } from '@/components/common/Mascot';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { FixedText } from './FixedText';
import type { TrialStatus } from './trial-status';

/** With a taller banner, the smallest scene items would fall below 120 dp on a 390x844 phone. */
const PHONE_SIZES = { height: 28, mascotSize: 96, iconSize: 22, textVariant: 'heading' } as const;
const TABLET_SIZES = { height: 48, mascotSize: 156, iconSize: 32, textVariant: 'title' } as const;
/** The fox is drawn at its largest size and scaled down, since scaling up would blur it. */
const RESTING_SCALE = 0.54;
const SCALE_TIMING = { duration: 200 };
const ENLARGED_DURATION_MS = 500;

type Props = {
  status: TrialStatus;
  /** The fox grows for a moment each time this changes to a number above 0. */
  emphasisCount: number;
};

export function StatusBanner({ status, emphasisCount }: Props): ReactElement {
  const { height, mascotSize, iconSize, textVariant } = useIsTablet() ? TABLET_SIZES : PHONE_SIZES;
  const scale = useSharedValue(RESTING_SCALE);
  const mascotStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (emphasisCount === 0) return;
    scale.set(
      withSequence(
        withTiming(1, SCALE_TIMING),
        withDelay(ENLARGED_DURATION_MS, withTiming(RESTING_SCALE, SCALE_TIMING)),
      ),
    );
  }, [emphasisCount, scale]);

  return (
    <View style={[styles.banner, { height }]}>
      <Animated.View style={[styles.mascot, mascotStyle]}>
        <View style={styles.halo} />
        <Mascot pose={status.pose} size={mascotSize} />
      </Animated.View>
      <Icon name={status.icon} color={status.contentColor} size={iconSize} />
      <FixedText variant={textVariant} color={status.contentColor}>
        {status.label}
      </FixedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  mascot: { position: 'absolute', left: 0, bottom: 0, transformOrigin: 'left bottom' },
  // Sets the fox off from the gold frame, which is close to the color of its fur.
  halo: {
    position: 'absolute',
    inset: 2,
    borderRadius: '50%',
    backgroundColor: colors.surface,
  },
});
