'worklet';

import type { Ball } from '../ball';
import { createGameState, type GameOptions, type GameState } from '../game-state';

/** The number of balls in one game. */
export const CATCH_BALL_COUNT = 18;
export const CATCH_BONUS_INTERVAL = 6;

export type CatchBall = Ball & {
  /** Set once the ball is in the basket. `pileIndex` counts from 0 in the order of catching. */
  caught: { timeMs: number; pileIndex: number } | null;
};

export type CatchState = GameState & {
  /** Every ball dropped so far, indexed by id. */
  balls: CatchBall[];
  basketX: number;
  /** Where the finger last was. The basket moves there, so a tap works as well as a drag. */
  basketTargetX: number;
  /** The cloud drops the balls, and shows where the next one will fall. */
  cloudX: number;
};

export function createCatchState(options: GameOptions): CatchState {
  return { ...createGameState(options), balls: [], basketX: 0, basketTargetX: 0, cloudX: 0 };
}
