import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { sceneColors } from '@/constants/picture-colors';

export const PULSE_DURATION_MS = 900;
const PULSE_SCALE_INCREASE = 0.1;

type Props = { pulseKey: string | null; glowTestID: string; children: ReactNode };

/** Pulses once for each new `pulseKey`. A started pulse completes even if the key becomes null. */
export function HighlightPulse({ pulseKey, glowTestID, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const intensity = useSharedValue(0);
  const [previousKey, setPreviousKey] = useState<string | null>(null);
  const [activeKey, setActiveKey] = useState<string | null>(null);

  if (pulseKey !== previousKey) {
    setPreviousKey(pulseKey);
    setActiveKey(pulseKey ?? activeKey);
  }

  useEffect(() => {
    if (activeKey === null) return;
    if (!isMotionReduced) {
      const timing = { duration: PULSE_DURATION_MS / 2 };
      intensity.set(withSequence(withTiming(1, timing), withTiming(0, timing)));
    }
    const timeout = setTimeout(() => setActiveKey(null), PULSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [activeKey, intensity, isMotionReduced]);

  const glowStyle = useAnimatedStyle(() => ({ opacity: isMotionReduced ? 1 : intensity.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + PULSE_SCALE_INCREASE * intensity.get() }],
  }));

  return (
    <>
      {activeKey !== null && <Animated.View testID={glowTestID} style={[styles.glow, glowStyle]} />}
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    inset: 2,
    borderRadius: 999,
    backgroundColor: sceneColors.glow,
    boxShadow: `0 0 8px 4px ${sceneColors.glow}, 0 0 16px 10px ${sceneColors.glowEdge}`,
  },
});
