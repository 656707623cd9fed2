'worklet';

import { interpolate } from '../game-math';
import type { Playfield } from '../playfield';
import { getBallPose, getHintProgress, getScorePulse, isHintVisible, type Pose } from '../poses';
import { BASKET_RIM_Y } from './basket';
import type { CatchState } from './catch-state';

const SPIN_DEGREES_PER_MS = 0.07;
/** A caught ball shrinks, so that all of them fit in the basket. */
const PILE_SHRINK = { durationMs: 180, scale: 0.54 };
const BASKET_STRETCH = { durationMs: 260, fraction: 0.12 };
const HINT_Y = BASKET_RIM_Y - 36;
const HINT_AMPLITUDE = 48;

export function getBasketPose(state: CatchState): Pose {
  const stretch = BASKET_STRETCH.fraction * getScorePulse(state, BASKET_STRETCH.durationMs);
  return { x: state.basketX, y: BASKET_RIM_Y, scaleY: 1 + stretch };
}

export function getCatchBallPose(
  state: CatchState,
  _playfield: Playfield,
  index: number,
): Pose | null {
  if (index >= state.balls.length) return null;
  const ball = state.balls[index];
  const fallEndMs = ball.caught?.timeMs ?? state.timeMs;
  const shrinkProgress = (state.timeMs - fallEndMs) / PILE_SHRINK.durationMs;
  const spinDirection = index % 2 === 0 ? 1 : -1;
  const rotation = spinDirection * SPIN_DEGREES_PER_MS * (fallEndMs - ball.createdAtMs);
  return getBallPose(ball, state, interpolate(1, PILE_SHRINK.scale, shrinkProgress), rotation);
}

export function getDragArrowsPose(state: CatchState): Pose | null {
  return isHintVisible(state) ? { x: state.basketX, y: HINT_Y } : null;
}

export function getDragHandPose(state: CatchState): Pose | null {
  if (!isHintVisible(state)) return null;
  const offsetX = HINT_AMPLITUDE * Math.sin(2 * Math.PI * getHintProgress(state));
  return { x: state.basketX + offsetX, y: HINT_Y };
}
