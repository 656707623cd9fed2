'worklet';

import { getPulse, interpolate } from '../game-math';
import type { Playfield } from '../playfield';
import { getBallPose, getHintProgress, getScorePulse, isHintVisible, type Pose } from '../poses';
import {
  type Basketball,
  type BasketballState,
  MAX_BASKETBALL_COUNT,
  SERVE_POSITION,
} from './basketball-state';
import { getRimCenter } from './hoop';

/** A ball at the hoop is farther away, so it is drawn at this fraction of its size in the hand. */
export const FAR_BALL_SCALE = 0.56;

const SPIN_DEGREES_PER_UNIT = 1.6;
const NET_STRETCH = { durationMs: 480, fraction: 0.3 };
const HINT_LENGTH = 150;

export function getHoopPose(state: BasketballState, playfield: Playfield): Pose {
  return getRimCenter(state.hoopPhase, playfield);
}

export function getNetPose(state: BasketballState, playfield: Playfield): Pose {
  const stretch = NET_STRETCH.fraction * getScorePulse(state, NET_STRETCH.durationMs);
  return { ...getHoopPose(state, playfield), scaleY: 1 + stretch };
}

function findBall(state: BasketballState, index: number): Basketball | undefined {
  return state.balls.find((ball) => ball.id % MAX_BASKETBALL_COUNT === index);
}

function isInFrontOfHoop({ phase }: Basketball): boolean {
  return phase === 'held' || phase === 'rising';
}

/** The ball turns with the distance that it moves, so its spin is continuous through a throw. */
function getRotation({ x, y }: Basketball): number {
  return SPIN_DEGREES_PER_UNIT * (x + (y - SERVE_POSITION.y) / 4);
}

/** Poses a ball that is drawn over the rim and the net. */
export function getNearBallPose(
  state: BasketballState,
  playfield: Playfield,
  index: number,
): Pose | null {
  const ball = findBall(state, index);
  if (!ball || !isInFrontOfHoop(ball)) return null;
  const rim = getRimCenter(state.hoopPhase, playfield);
  const depth = (ball.y - SERVE_POSITION.y) / (rim.y - SERVE_POSITION.y);
  return getBallPose(ball, state, interpolate(1, FAR_BALL_SCALE, depth), getRotation(ball));
}

/** Poses a ball that is drawn between the backboard and the net. */
export function getFarBallPose(
  state: BasketballState,
  _playfield: Playfield,
  index: number,
): Pose | null {
  const ball = findBall(state, index);
  if (!ball || isInFrontOfHoop(ball)) return null;
  return getBallPose(ball, state, FAR_BALL_SCALE, getRotation(ball));
}

export function getFlickArrowPose(state: BasketballState): Pose | null {
  return isHintVisible(state) ? { x: SERVE_POSITION.x, y: SERVE_POSITION.y + 115 } : null;
}

export function getFlickHandPose(state: BasketballState): Pose | null {
  if (!isHintVisible(state)) return null;
  const progress = getHintProgress(state);
  return {
    x: SERVE_POSITION.x,
    y: SERVE_POSITION.y + HINT_LENGTH * progress ** 3,
    opacity: Math.min(1, 3 * getPulse(progress)),
  };
}
