'worklet';

import type { Point } from './game-math';
import type { Pointer } from './pointer';

const BONUS_POINTS = 3;
const MAX_DIFFICULTY_SCORE = 20;

export type GameEvent = 'throw' | 'bounce' | 'score' | 'bonus';

export type GameOptions = { seed: number; isMotionReduced: boolean };

/** The state that both games share. */
export type GameState = GameOptions & {
  /** The simulated time. */
  timeMs: number;
  /** The sum of the frame durations, which is less than one step ahead of `timeMs`. */
  elapsedMs: number;
  pointer: Pointer | null;
  lastTouchMs: number | null;
  score: number;
  lastScore: (Point & { timeMs: number; isBonus: boolean }) | null;
  /** What happened during the latest frame. */
  events: GameEvent[];
};

export function createGameState(options: GameOptions): GameState {
  return {
    ...options,
    timeMs: 0,
    elapsedMs: 0,
    pointer: null,
    lastTouchMs: null,
    score: 0,
    lastScore: null,
    events: [],
  };
}

export function addEvent<State extends GameState>(state: State, event: GameEvent): State {
  return { ...state, events: [...state.events, event] };
}

export function addScore<State extends GameState>(
  state: State,
  { x, y, isBonus }: Point & { isBonus: boolean },
): State {
  return {
    ...addEvent(state, isBonus ? 'bonus' : 'score'),
    score: state.score + (isBonus ? BONUS_POINTS : 1),
    lastScore: { x, y, isBonus, timeMs: state.timeMs },
  };
}

export function getMsSinceScore({ lastScore, timeMs }: GameState): number {
  return lastScore ? timeMs - lastScore.timeMs : Infinity;
}

/** Returns 0 to 1. A game gets harder only as the child scores, so it suits ages 4 to 12. */
export function getDifficulty(state: GameState): number {
  return Math.min(state.score / MAX_DIFFICULTY_SCORE, 1);
}
