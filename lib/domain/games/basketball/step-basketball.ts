'worklet';

import { applyBallUpdates, type BallUpdate } from '../ball';
import { PLAY_DURATION_MS, STEP_SECONDS } from '../game-clock';
import type { Playfield } from '../playfield';
import { getTranslation } from '../pointer';
import { stepBallInNet, stepFallingBall, stepRisingBall } from './ball-flight';
import { dragBall, throwBall } from './ball-throw';
import {
  type Basketball,
  type BasketballState,
  createBasketball,
  MAX_BASKETBALL_COUNT,
} from './basketball-state';
import { getHoopAngularSpeed, getRimCenter } from './hoop';

const SERVE_DELAY_MS = 600;
/** A ball served later could not reach the hoop before the ending. */
const LAST_SERVE_MS = PLAY_DURATION_MS - 1200;

function stepHeldBall(
  ball: Basketball,
  state: BasketballState,
  playfield: Playfield,
): BallUpdate<Basketball> {
  const translation = state.pointer ? getTranslation(state.pointer) : { x: 0, y: 0 };
  return state.pointer?.isReleased
    ? { ball: throwBall(ball, translation, state, playfield), event: 'throw' }
    : { ball: dragBall(ball, translation) };
}

function stepBall(
  ball: Basketball,
  state: BasketballState,
  playfield: Playfield,
): BallUpdate<Basketball> {
  const rim = getRimCenter(state.hoopPhase, playfield);
  switch (ball.phase) {
    case 'held':
      return stepHeldBall(ball, state, playfield);
    case 'rising':
      return { ball: stepRisingBall(ball) };
    case 'falling':
      return stepFallingBall(ball, rim, state.timeMs);
    case 'inNet':
      return { ball: stepBallInNet(ball, rim) };
  }
}

function serveBall(state: BasketballState, id: number): BasketballState {
  const balls = [...state.balls, createBasketball(id, state.timeMs)];
  return { ...state, balls: balls.slice(-MAX_BASKETBALL_COUNT) };
}

/** A flick that comes before the next ball stays in `pointer` and throws that ball once it is served. */
export function stepBasketball(
  previousState: BasketballState,
  playfield: Playfield,
): BasketballState {
  const { balls, pointer, timeMs, lastThrowMs } = previousState;
  const hoopPhase = previousState.hoopPhase + getHoopAngularSpeed(previousState) * STEP_SECONDS;
  const updates = balls.map((ball) => stepBall(ball, previousState, playfield));
  const state = applyBallUpdates({ ...previousState, hoopPhase }, updates);

  const newestBall = balls[balls.length - 1];
  if (newestBall.phase === 'held') {
    return pointer?.isReleased ? { ...state, pointer: null, lastThrowMs: timeMs } : state;
  }
  const isServeDue = timeMs >= lastThrowMs + SERVE_DELAY_MS && timeMs <= LAST_SERVE_MS;
  return isServeDue ? serveBall(state, newestBall.id + 1) : state;
}
