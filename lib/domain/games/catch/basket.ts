'worklet';

import { easeToward } from '../game-clock';
import { clamp, type Point } from '../game-math';
import type { Playfield } from '../playfield';
import type { CatchState } from './catch-state';

export const BASKET_WIDTH = 136;
export const BASKET_RIM_Y = 140;

/** A ball that only grazes the rim is caught too. */
const CATCH_RADIUS = BASKET_WIDTH / 2 + 10;
const CATCH_DEPTH = 26;
const BASKET_EASING_MS = 45;
const PILE_EASING_MS = 60;
/** The x of each ball in a pair of interlocking rows, from the basket's center. */
const PILE_COLUMNS = [0, -22, 22, -44, 44, 11, -11, 33, -33];
const PILE_ROW_HEIGHT = 12;

export function stepBasket(state: CatchState, playfield: Playfield): CatchState {
  const { pointer } = state;
  const maxX = (playfield.width - BASKET_WIDTH) / 2;
  const basketTargetX = clamp(pointer?.position.x ?? state.basketTargetX, -maxX, maxX);
  const basketX = easeToward(state.basketX, basketTargetX, BASKET_EASING_MS);
  const deltaX = basketX - state.basketX;
  return {
    ...state,
    basketTargetX,
    basketX,
    balls: state.balls.map((ball) => (ball.caught ? { ...ball, x: ball.x + deltaX } : ball)),
    pointer: pointer?.isReleased ? null : pointer,
  };
}

/** The opening has some depth, so a basket that arrives slightly late still catches the ball. */
export function isInBasketOpening({ x, y }: Point, basketX: number): boolean {
  return Math.abs(x - basketX) <= CATCH_RADIUS && Math.abs(y - BASKET_RIM_Y) <= CATCH_DEPTH;
}

/** Returns a caught ball's position after one step toward its position in the pile. */
export function easeTowardPile(position: Point, pileIndex: number, basketX: number): Point {
  const x = basketX + PILE_COLUMNS[pileIndex % PILE_COLUMNS.length];
  const rowIndex = Math.floor((2 * pileIndex) / PILE_COLUMNS.length);
  const y = BASKET_RIM_Y + (rowIndex + 1) * PILE_ROW_HEIGHT;
  return {
    x: easeToward(position.x, x, PILE_EASING_MS),
    y: easeToward(position.y, y, PILE_EASING_MS),
  };
}
