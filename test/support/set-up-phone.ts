import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The presets' frames have no duration, which makes 1,000 frames in each second of fake time.
const FRAME_DURATION_MS = 16;
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

// React's scheduler keeps this clock even under fake timers, and suspends a deferred render after 5 ms
// of it. While it is constant, the render ends within the same action on a machine of any speed.
jest.mocked(performance.now).mockReturnValue(0);
