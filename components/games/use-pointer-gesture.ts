import {
  type GestureTouchEvent,
  type PanGesture,
  usePanGesture,
} from 'react-native-gesture-handler';

import type { GameState } from '@/lib/domain/games/game-state';
import { toPlayfieldPoint } from '@/lib/domain/games/playfield';
import { type Touch, trackPointer } from '@/lib/domain/games/pointer';

import type { Game } from './game-definition';

function createTouchHandler<State extends GameState>(
  { state, playfield }: Game<State>,
  phase: Touch['phase'],
): (event: GestureTouchEvent) => void {
  return ({ changedTouches }) => {
    'worklet';
    let { pointer } = state.get();
    for (const touch of changedTouches) {
      const position = toPlayfieldPoint(touch, playfield);
      pointer = trackPointer(pointer, { id: touch.id, phase, position });
    }
    state.set({ ...state.get(), pointer });
  };
}

/**
 * Writes the child's finger into the game's state. It uses the touch callbacks because the pan's own
 * callbacks merge all fingers into one, and report no release while any finger rests on the screen.
 */
export function usePointerGesture<State extends GameState>(
  game: Game<State>,
  isEnabled: boolean,
): PanGesture {
  return usePanGesture({
    testID: 'game-gesture',
    enabled: isEnabled,
    onTouchesDown: createTouchHandler(game, 'down'),
    onTouchesMove: createTouchHandler(game, 'move'),
    onTouchesUp: createTouchHandler(game, 'up'),
    onTouchesCancel: createTouchHandler(game, 'cancel'),
  });
}
