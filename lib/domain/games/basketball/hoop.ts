'worklet';

import { interpolate, type Point } from '../game-math';
import { getDifficulty } from '../game-state';
import type { Playfield } from '../playfield';
import type { BasketballState } from './basketball-state';

export const RIM_RADIUS = 46;
export const NET_HEIGHT = 62;

/** The space that the backboard and its balloons need around the rim's center. */
const HOOP_MARGIN = { side: 102, top: 180 };
const MAX_RIM_Y = 480;
const MAX_AMPLITUDE = 130;
const ANGULAR_SPEED_RANGE = { min: 0.7, max: 1.5 };

/** Returns radians a second. */
export function getHoopAngularSpeed(state: BasketballState): number {
  const { min, max } = ANGULAR_SPEED_RANGE;
  return state.isMotionReduced ? min : interpolate(min, max, getDifficulty(state));
}

export function getRimCenter(hoopPhase: number, playfield: Playfield): Point {
  const amplitude = Math.min(playfield.width / 2 - HOOP_MARGIN.side, MAX_AMPLITUDE);
  return {
    x: amplitude * Math.sin(hoopPhase),
    y: Math.min(playfield.height - HOOP_MARGIN.top, MAX_RIM_Y),
  };
}
