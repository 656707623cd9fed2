'worklet';

import { type Ball, createBall } from '../ball';
import { createGameState, type GameOptions, type GameState } from '../game-state';

export const SERVE_POSITION = { x: 0, y: 92 };
/** The most balls in play at once. The last ball of each such set is a bonus ball. */
export const MAX_BASKETBALL_COUNT = 5;

/** A rising ball passes in front of the hoop. Only a falling one can touch it. */
export type Basketball = Ball & { phase: 'held' | 'rising' | 'falling' | 'inNet' };

export type BasketballState = GameState & {
  /** Oldest first. */
  balls: Basketball[];
  /** The phase of the hoop's oscillation, in radians. */
  hoopPhase: number;
  lastThrowMs: number;
};

export function createBasketball(id: number, timeMs: number): Basketball {
  return { ...createBall(id, SERVE_POSITION, timeMs, MAX_BASKETBALL_COUNT), phase: 'held' };
}

export function createBasketballState(options: GameOptions): BasketballState {
  return {
    ...createGameState(options),
    balls: [createBasketball(0, 0)],
    hoopPhase: Math.PI * (options.seed % 2),
    lastThrowMs: 0,
  };
}
