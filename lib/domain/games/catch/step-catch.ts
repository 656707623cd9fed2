'worklet';

import { applyBallUpdates, applyGravity, type BallUpdate, bounceOnGround } from '../ball';
import { interpolate } from '../game-math';
import { getDifficulty } from '../game-state';
import type { Playfield } from '../playfield';
import { easeTowardPile, isInBasketOpening, stepBasket } from './basket';
import type { CatchBall, CatchState } from './catch-state';
import { stepCloud } from './cloud';

const GROUND_Y = 84;
const GRAVITY_RANGE = { min: 60, max: 300 };

function getGravity(state: CatchState): number {
  const { min, max } = GRAVITY_RANGE;
  return state.isMotionReduced ? min : interpolate(min, max, getDifficulty(state));
}

function stepBall(ball: CatchBall, state: CatchState): BallUpdate<CatchBall> {
  const { basketX, timeMs } = state;
  if (ball.caught) {
    return { ball: { ...ball, ...easeTowardPile(ball, ball.caught.pileIndex, basketX) } };
  }
  if (ball.landedAtMs === null && isInBasketOpening(ball, basketX)) {
    const pileIndex = state.balls.filter((otherBall) => otherBall.caught).length;
    return { ball: { ...ball, caught: { timeMs, pileIndex } }, event: 'score' };
  }
  return { ball: bounceOnGround(applyGravity(ball, getGravity(state)), GROUND_Y, timeMs) };
}

export function stepCatch(previousState: CatchState, playfield: Playfield): CatchState {
  const state = stepCloud(stepBasket(previousState, playfield), playfield);
  const updates = state.balls.map((ball) => stepBall(ball, state));
  return applyBallUpdates(state, updates);
}
