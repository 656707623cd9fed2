import { Dimensions } from 'react-native';

/** Call it before rendering. The size lasts until the end of the test file. */
export function setWindow({ width, height, fontScale = 1 }) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}
