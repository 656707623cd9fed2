import { createBasketballState } from '@/lib/domain/games/basketball/basketball-state';
import { stepBasketball } from '@/lib/domain/games/basketball/step-basketball';
import { createCatchState } from '@/lib/domain/games/catch/catch-state';
import { stepCatch } from '@/lib/domain/games/catch/step-catch';
import { advanceGame, type GameStep } from '@/lib/domain/games/game-clock';
import type { Point } from '@/lib/domain/games/game-math';
import type { GameState } from '@/lib/domain/games/game-state';
import { fitPlayfield } from '@/lib/domain/games/playfield';
import type { Pointer } from '@/lib/domain/games/pointer';

export const PLAYFIELDS = {
  smallPhone: fitPlayfield({ left: 0, top: 64, width: 360, height: 576 }),
  tallPhone: fitPlayfield({ left: 0, top: 64, width: 390, height: 780 }),
  landscapeTablet: fitPlayfield({ left: 0, top: 64, width: 1180, height: 756 }),
};

const GAME_OPTIONS = { seed: 2, isMotionReduced: false };

/** Returns a finger that went down at the playfield's origin and was released at `position`. */
export function createReleasedPointer(position: Point): Pointer {
  return { id: 0, start: { x: 0, y: 0 }, position, isReleased: true };
}

function createSimulator<State extends GameState>(initialState: State, stepGame: GameStep<State>) {
  return (
    overrides: Partial<State>,
    durationMs: number,
    { frameMs = 20, playfield = PLAYFIELDS.smallPhone } = {},
  ) => {
    const frames: State[] = [{ ...initialState, ...overrides, events: [] }];
    while (frames.length <= Math.round(durationMs / frameMs)) {
      frames.push(advanceGame(frames.at(-1), frameMs, stepGame, playfield));
    }
    return { frames, state: frames.at(-1), events: frames.flatMap((frame) => frame.events) };
  };
}

/** Each plays for `durationMs` from the game's initial state with `overrides`. */
export const playBasketball = createSimulator(createBasketballState(GAME_OPTIONS), stepBasketball);
export const playCatch = createSimulator(createCatchState(GAME_OPTIONS), stepCatch);
