import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/spacing';

export const Y_AXIS_WIDTH = 42;

/** Returns the width beside the y-axis in a full-width card, without waiting for a layout pass. */
export function usePlotWidth(): number {
  const { width } = useWindowDimensions();
  // The screen and the card each pad both sides.
  return Math.min(width, MAX_CONTENT_WIDTH) - 4 * spacing.lg - Y_AXIS_WIDTH;
}
