'worklet';

import type { Point } from './game-math';

const MIN_SIZE = { width: 360, height: 560 };
/** A larger playfield would put balls beyond a small child's reach. */
const MAX_SIZE = { width: 600, height: 700 };

type ScreenArea = { left: number; top: number; width: number; height: number };

/** The games measure in playfield units, from the bottom center of the area, with y pointing up. */
export type Playfield = {
  width: number;
  height: number;
  /** Screen points in one playfield unit. */
  scale: number;
  /** The screen position of the playfield's (0, 0). */
  origin: Point;
};

export function fitPlayfield({ left, top, width, height }: ScreenArea): Playfield {
  const scale = Math.min(width / MIN_SIZE.width, height / MIN_SIZE.height);
  return {
    width: Math.min(width / scale, MAX_SIZE.width),
    height: Math.min(height / scale, MAX_SIZE.height),
    scale,
    origin: { x: left + width / 2, y: top + height },
  };
}

export function toScreenPoint({ x, y }: Point, { origin, scale }: Playfield): Point {
  return { x: origin.x + x * scale, y: origin.y - y * scale };
}

export function toPlayfieldPoint({ x, y }: Point, { origin, scale }: Playfield): Point {
  return { x: (x - origin.x) / scale, y: (origin.y - y) / scale };
}
