import { countSamples, type Signal } from './synthesis';

/** The ear sums energy over about this many seconds. A whole-file RMS would hide a loud onset. */
const WINDOW_DURATION = 0.2;

function getMaxWindowRms(signal: Signal): number {
  const windowSize = Math.min(countSamples(WINDOW_DURATION), signal.length);
  let energy = 0;
  let maxEnergy = 0;
  signal.forEach((sample, index) => {
    energy += sample ** 2 - (signal[index - windowSize] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return Math.sqrt(maxEnergy / windowSize);
}

/** Scales `signal` so that the RMS of its loudest window is `levelDbfs`. Speech is at -26 dBFS. */
export function normalizeLevel(signal: Signal, levelDbfs: number): Signal {
  const gain = 10 ** (levelDbfs / 20) / getMaxWindowRms(signal);
  return signal.map((sample) => gain * sample);
}
