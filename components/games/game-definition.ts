import type { ComponentType, FC } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { SvgProps } from 'react-native-svg';

import type { GameStep } from '@/lib/domain/games/game-clock';
import type { GameOptions } from '@/lib/domain/games/game-state';
import type { Playfield } from '@/lib/domain/games/playfield';

/** A running game. Its state changes on the UI thread, without a React render. */
export type Game<State> = { state: SharedValue<State>; playfield: Playfield };

/** What distinguishes one reward game from another. */
export type GameDefinition<State> = {
  /** The accessible name of the play area. */
  label: string;
  createState: (options: GameOptions) => State;
  stepGame: GameStep<State>;
  Ground: FC<SvgProps>;
  Sprites: ComponentType<{ game: Game<State> }>;
};
