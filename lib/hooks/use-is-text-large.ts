import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. A 360 dp phone falls below it at a scale of 1.5. */
const MIN_SCALED_WIDTH = 250;

/** Whether text is so large for the window that decorative pictures must be omitted. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
