import { formatNoiseSnr, getNoiseGain } from '@/lib/domain/noise/noise-level';

test.each([
  [0, 'Quiet'],
  [10, '+20 dB SNR'],
  [50, '+6 dB SNR'],
  [100, '0 dB SNR'],
])('shows noise level %i as "%s"', (noiseLevel, expectedText) => {
  expect(formatNoiseSnr(noiseLevel)).toBe(expectedText);
});

test('scales the gain linearly with the level', () => {
  expect([0, 60, 100].map(getNoiseGain)).toEqual([0, 0.6, 1]);
});
