import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read and reach a new button. */
const GUARD_DURATION_MS = 350;

/**
 * Absorbs touches on its earlier siblings for a moment after it mounts, so that the second tap of a
 * double tap cannot press a control that has just appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native creates no native view for an empty View unless `collapsable` is false.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
