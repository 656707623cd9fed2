'worklet';

import type { Ball } from './ball';
import { getPulse, interpolate, type Point } from './game-math';
import { type GameState, getMsSinceScore } from './game-state';
import type { Playfield } from './playfield';

/** How a sprite is drawn in one frame. x and y are its center, and `rotation` is in degrees. */
export type Pose = Point & { scale?: number; scaleY?: number; rotation?: number; opacity?: number };

/** Null hides the sprite. `index` tells apart the sprites that share one function. */
export type PoseGetter<State> = (state: State, playfield: Playfield, index: number) => Pose | null;

const BALL_ENTRY_MS = 180;
const BALL_FADE_MS = 500;
const BURST_MS = 700;
const CELEBRATION_MS = 1400;
const HOP = { durationMs: 380, height: 20 };
const HINT_IDLE_MS = 3000;
const HINT_CYCLE_MS = 1600;

/** A ball grows as it appears and fades after it lands. */
export function getBallPose(ball: Ball, state: GameState, scale: number, rotation: number): Pose {
  const ageMs = state.timeMs - ball.createdAtMs;
  const landedMs = state.timeMs - (ball.landedAtMs ?? state.timeMs);
  const pose = { x: ball.x, y: ball.y, scale, opacity: interpolate(1, 0, landedMs / BALL_FADE_MS) };
  if (state.isMotionReduced) return pose;
  return {
    ...pose,
    scale: scale * interpolate(0.4, 1, ageMs / BALL_ENTRY_MS),
    rotation,
  };
}

/** Rises from 0 to 1 and falls back during the `durationMs` after a score, unless motion is reduced. */
export function getScorePulse(state: GameState, durationMs: number): number {
  return state.isMotionReduced ? 0 : getPulse(getMsSinceScore(state) / durationMs);
}

export function getBurstPose(state: GameState): Pose | null {
  const progress = getMsSinceScore(state) / BURST_MS;
  if (!state.lastScore || progress >= 1) return null;
  const { x, y, isBonus } = state.lastScore;
  const expansion = state.isMotionReduced ? 1 : 1 - (1 - progress) ** 3;
  return {
    x,
    y,
    scale: interpolate(0.3, isBonus ? 1 : 0.7, expansion),
    rotation: 25 * expansion,
    opacity: 1 - progress ** 3,
  };
}

function getMascotPosition(playfield: Playfield): Point {
  return { x: 58 - playfield.width / 2, y: 238 };
}

export function getWatchingMascotPose(state: GameState, playfield: Playfield): Pose | null {
  return getMsSinceScore(state) < CELEBRATION_MS ? null : getMascotPosition(playfield);
}

export function getCelebratingMascotPose(state: GameState, playfield: Playfield): Pose | null {
  if (getMsSinceScore(state) >= CELEBRATION_MS) return null;
  const { x, y } = getMascotPosition(playfield);
  return { x, y: y + HOP.height * getScorePulse(state, HOP.durationMs) };
}

/** The hint shows until the first touch, and again whenever the child stops playing. */
export function isHintVisible({ timeMs, lastTouchMs }: GameState): boolean {
  return lastTouchMs === null || timeMs - lastTouchMs >= HINT_IDLE_MS;
}

/** Returns the progress of the hint's repeating gesture from 0 to 1. Reduced motion holds it halfway. */
export function getHintProgress({ timeMs, isMotionReduced }: GameState): number {
  return isMotionReduced ? 0.5 : (timeMs / HINT_CYCLE_MS) % 1;
}
