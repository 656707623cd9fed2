'worklet';

import { createBall } from '../ball';
import { easeToward } from '../game-clock';
import { getRandomFraction, interpolate, type Point } from '../game-math';
import type { Playfield } from '../playfield';
import { CATCH_BALL_COUNT, CATCH_BONUS_INTERVAL, type CatchState } from './catch-state';

/** The last ball lands before the ending. */
const DROP_INTERVAL_MS = 800;
const DROP_SPEED = 110;
const CLOUD_MARGIN = { side: 64, top: 52 };
const CLOUD_EASING_MS = 55;

export function getCloudCenter(state: CatchState, playfield: Playfield): Point {
  return { x: state.cloudX, y: playfield.height - CLOUD_MARGIN.top };
}

/** Moves the cloud toward the next ball's x, and drops that ball when it is due. */
export function stepCloud(state: CatchState, playfield: Playfield): CatchState {
  const nextId = state.balls.length;
  if (nextId === CATCH_BALL_COUNT) return state;

  if (state.timeMs >= (nextId + 1) * DROP_INTERVAL_MS) {
    const position = getCloudCenter(state, playfield);
    const ball = createBall(nextId, position, state.timeMs, CATCH_BONUS_INTERVAL);
    return { ...state, balls: [...state.balls, { ...ball, velocityY: -DROP_SPEED, caught: null }] };
  }

  const maxX = playfield.width / 2 - CLOUD_MARGIN.side;
  // The cosine favors the sides, which gives the child a reason to move the basket.
  const dropX = maxX * Math.cos(Math.PI * getRandomFraction(state.seed + nextId));
  // The target glides from the cloud to dropX, so that the cloud starts gently after each drop.
  const progress = state.timeMs / DROP_INTERVAL_MS - nextId;
  const targetX = interpolate(state.cloudX, dropX, progress ** 2);
  return { ...state, cloudX: easeToward(state.cloudX, targetX, CLOUD_EASING_MS) };
}
