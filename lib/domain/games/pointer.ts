'worklet';

import type { Point } from './game-math';

export type Touch = { id: number; phase: 'down' | 'move' | 'up' | 'cancel'; position: Point };

/** The finger that controls the game. It stays after its release until the game has used it. */
export type Pointer = { id: number; start: Point; position: Point; isReleased: boolean };

/** The newest finger takes control, so a thumb that holds the device blocks nothing. */
export function trackPointer(
  pointer: Pointer | null,
  { id, phase, position }: Touch,
): Pointer | null {
  if (phase === 'down' || (phase === 'move' && !pointer)) {
    return { id, start: position, position, isReleased: false };
  }
  if (pointer?.id !== id || pointer.isReleased) return pointer;
  return phase === 'cancel' ? null : { ...pointer, position, isReleased: phase === 'up' };
}

export function getTranslation({ start, position }: Pointer): Point {
  return { x: position.x - start.x, y: position.y - start.y };
}
