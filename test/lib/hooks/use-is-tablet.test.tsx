import { renderHook } from '@testing-library/react-native';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';
import { setWindow } from '@/test/support/set-window';

test.each([
  { device: 'a large phone', width: 440, height: 956, expected: false },
  { device: 'a tablet in portrait', width: 820, height: 1180, expected: true },
  { device: 'a tablet in landscape', width: 1180, height: 820, expected: true },
  { device: 'half of a split screen', width: 585, height: 820, expected: false },
  { device: 'a wide but short window', width: 960, height: 600, expected: false },
])('returns $expected for $device', async ({ width, height, expected }) => {
  setWindow({ width, height });

  const { result } = await renderHook(useIsTablet);

  expect(result.current).toBe(expected);
});
