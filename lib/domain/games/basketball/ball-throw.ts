'worklet';

import { easeToward } from '../game-clock';
import { clamp, interpolate, type Point } from '../game-math';
import { getDifficulty } from '../game-state';
import type { Playfield } from '../playfield';
import { GRAVITY } from './ball-flight';
import { type Basketball, type BasketballState, SERVE_POSITION } from './basketball-state';
import { getHoopAngularSpeed, getRimCenter } from './hoop';

const DRAG_LIMITS = { side: 120, down: 30, up: 110 };
const DRAG_EASING_MS = 30;

/** A shorter gesture is a tap, which throws straight up. */
const MIN_FLICK_LENGTH = 16;
const MAX_FLICK_LENGTH = 300;
/** Measured from the vertical. */
const MAX_THROW_ANGLE = Math.PI / 4;
/** The arc's height above the rim. Even the weakest flick reaches the hoop. */
const CLEARANCE_RANGE = { min: 60, max: 130 };
/** The fraction of the aiming error that is removed. */
const AIM_ASSIST = { easiest: 0.78, hardest: 0.5 };

export function dragBall(ball: Basketball, translation: Point): Basketball {
  const x = SERVE_POSITION.x + clamp(translation.x, -DRAG_LIMITS.side, DRAG_LIMITS.side);
  const y = SERVE_POSITION.y + clamp(translation.y, -DRAG_LIMITS.down, DRAG_LIMITS.up);
  return {
    ...ball,
    x: easeToward(ball.x, x, DRAG_EASING_MS),
    y: easeToward(ball.y, y, DRAG_EASING_MS),
  };
}

/** Returns the x at which the flick's line reaches the height `rimY`. */
function getAimedX(flick: Point, rimY: number): number {
  if (Math.hypot(flick.x, flick.y) < MIN_FLICK_LENGTH) return SERVE_POSITION.x;
  const angle = clamp(Math.atan2(flick.x, Math.abs(flick.y)), -MAX_THROW_ANGLE, MAX_THROW_ANGLE);
  return SERVE_POSITION.x + Math.tan(angle) * (rimY - SERVE_POSITION.y);
}

/** The flick's length sets the arc's height. Its direction sets the aim, which is then assisted. */
export function throwBall(
  ball: Basketball,
  flick: Point,
  state: BasketballState,
  playfield: Playfield,
): Basketball {
  const rimY = getRimCenter(state.hoopPhase, playfield).y;
  const strength = Math.hypot(flick.x, flick.y) / MAX_FLICK_LENGTH;
  const clearance = interpolate(CLEARANCE_RANGE.min, CLEARANCE_RANGE.max, strength);
  const velocityY = Math.sqrt(2 * GRAVITY * (rimY + clearance - ball.y));
  const flightSeconds = velocityY / GRAVITY + Math.sqrt((2 * clearance) / GRAVITY);

  const arrivalPhase = state.hoopPhase + getHoopAngularSpeed(state) * flightSeconds;
  const arrivalRimX = getRimCenter(arrivalPhase, playfield).x;
  const aimAssist = interpolate(AIM_ASSIST.easiest, AIM_ASSIST.hardest, getDifficulty(state));
  const targetX = interpolate(getAimedX(flick, rimY), arrivalRimX, aimAssist);
  return { ...ball, phase: 'rising', velocityX: (targetX - ball.x) / flightSeconds, velocityY };
}
