'worklet';

import type { GameState } from './game-state';
import type { Playfield } from './playfield';

export const GAME_DURATION_MS = 20_000;
/** The ending takes the rest of GAME_DURATION_MS. */
export const PLAY_DURATION_MS = 17_500;

/** A fixed step gives the same trajectories at every frame rate. */
const STEP_MS = 4;
export const STEP_SECONDS = STEP_MS / 1000;
/** After a longer stall the game continues where it was instead of skipping ahead. */
const MAX_FRAME_MS = 250;

/** Advances a game's objects by STEP_SECONDS. */
export type GameStep<State> = (state: State, playfield: Playfield) => State;

export function advanceGame<State extends GameState>(
  previousState: State,
  frameMs: number,
  stepGame: GameStep<State>,
  playfield: Playfield,
): State {
  const elapsedMs = previousState.elapsedMs + Math.min(frameMs, MAX_FRAME_MS);
  let state: State = { ...previousState, elapsedMs, events: [] };
  while (state.timeMs + STEP_MS <= elapsedMs) {
    const timeMs = state.timeMs + STEP_MS;
    const lastTouchMs = state.pointer ? timeMs : state.lastTouchMs;
    state = stepGame({ ...state, timeMs, lastTouchMs }, playfield);
  }
  return state;
}

/** Returns `value` after one step of exponential decay toward `target`. */
export function easeToward(value: number, target: number, timeConstantMs: number): number {
  return target + (value - target) * Math.exp(-STEP_MS / timeConstantMs);
}
