'worklet';

// The UI thread can call only worklets, which rules out lodash in this directory.

export type Point = { x: number; y: number };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Interpolates linearly. A `fraction` outside 0 to 1 gives `start` or `end`. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * clamp(fraction, 0, 1);
}

/** Rises from 0 to 1 and falls back as `fraction` goes from 0 to 1, and is 0 outside that range. */
export function getPulse(fraction: number): number {
  return Math.max(0, 4 * fraction * (1 - fraction));
}

/** Hashes `seed` to a pseudorandom number from 0 to 1. */
export function getRandomFraction(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}
