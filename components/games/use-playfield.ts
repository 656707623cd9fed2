import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitPlayfield, type Playfield } from '@/lib/domain/games/playfield';

import { GAME_HEADER_HEIGHT } from './GameHeader';

/** Fits the playfield into the safe area below the header. */
export function usePlayfield(): Playfield {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const top = insets.top + GAME_HEADER_HEIGHT;
  return fitPlayfield({
    left: insets.left,
    top,
    width: frame.width - insets.left - insets.right,
    height: frame.height - top - insets.bottom,
  });
}
