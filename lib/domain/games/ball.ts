'worklet';

import { STEP_SECONDS } from './game-clock';
import type { Point } from './game-math';
import { addEvent, addScore, type GameState } from './game-state';

/** The fraction of its speed that a ball keeps in a bounce. */
export const RESTITUTION = 0.5;

export type Ball = Point & {
  /** Counts from 0 in the order of appearance. */
  id: number;
  /** In playfield units a second. */
  velocityX: number;
  velocityY: number;
  isBonus: boolean;
  createdAtMs: number;
  /** When the ball first touched the ground. */
  landedAtMs: number | null;
};

export type BallUpdate<GameBall> = { ball: GameBall; event?: 'throw' | 'bounce' | 'score' };

/** Every `bonusInterval`-th ball is a bonus ball. */
export function isBonusBall(id: number, bonusInterval: number): boolean {
  return (id + 1) % bonusInterval === 0;
}

export function createBall(
  id: number,
  position: Point,
  timeMs: number,
  bonusInterval: number,
): Ball {
  return {
    ...position,
    id,
    velocityX: 0,
    velocityY: 0,
    isBonus: isBonusBall(id, bonusInterval),
    createdAtMs: timeMs,
    landedAtMs: null,
  };
}

export function applyGravity<GameBall extends Ball>(ball: GameBall, gravity: number): GameBall {
  const velocityY = ball.velocityY - gravity * STEP_SECONDS;
  return {
    ...ball,
    x: ball.x + ball.velocityX * STEP_SECONDS,
    y: ball.y + ((ball.velocityY + velocityY) / 2) * STEP_SECONDS,
    velocityY,
  };
}

/** A landing makes no sound, so that a miss draws no attention. */
export function bounceOnGround<GameBall extends Ball>(
  ball: GameBall,
  groundY: number,
  timeMs: number,
): GameBall {
  if (ball.y > groundY || ball.velocityY >= 0) return ball;
  return {
    ...ball,
    y: groundY,
    velocityY: -RESTITUTION * ball.velocityY,
    landedAtMs: ball.landedAtMs ?? timeMs,
  };
}

export function applyBallUpdates<
  GameBall extends Ball,
  State extends GameState & { balls: GameBall[] },
>(previousState: State, updates: BallUpdate<GameBall>[]): State {
  let state: State = { ...previousState, balls: updates.map((update) => update.ball) };
  for (const { ball, event } of updates) {
    if (event) state = event === 'score' ? addScore(state, ball) : addEvent(state, event);
  }
  return state;
}
