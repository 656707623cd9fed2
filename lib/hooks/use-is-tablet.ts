import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SHORT_SIDE = 700;

/** Whether the window is tablet-sized in both directions. Half of a split screen is not. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
}
