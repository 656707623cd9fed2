import { useEffect } from 'react';
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceGame, type GameStep } from '@/lib/domain/games/game-clock';
import type { GameEvent, GameState } from '@/lib/domain/games/game-state';

import type { Game } from './game-definition';

/** Runs the game on the UI thread. Only its events reach the JavaScript thread. */
export function useGameLoop<State extends GameState>(
  { state, playfield }: Game<State>,
  stepGame: GameStep<State>,
  isRunning: boolean,
  onEvent: (event: GameEvent, score: number) => void,
): void {
  const advanceFrame = ({ timeSincePreviousFrame }: FrameInfo): void => {
    'worklet';
    const nextState = advanceGame(state.get(), timeSincePreviousFrame ?? 0, stepGame, playfield);
    state.set(nextState);
    for (const event of nextState.events) scheduleOnRN(onEvent, event, nextState.score);
  };
  const frameCallback = useFrameCallback(advanceFrame, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
}
