import type { ReactElement } from 'react';

import Court from '@/assets/games/court.svg';
import Meadow from '@/assets/games/meadow.svg';
import {
  type BasketballState,
  createBasketballState,
} from '@/lib/domain/games/basketball/basketball-state';
import { stepBasketball } from '@/lib/domain/games/basketball/step-basketball';
import { type CatchState, createCatchState } from '@/lib/domain/games/catch/catch-state';
import { stepCatch } from '@/lib/domain/games/catch/step-catch';
import type { RewardGameId } from '@/lib/domain/records/settings';

import { BasketballSprites } from './BasketballSprites';
import { CatchSprites } from './CatchSprites';
import type { GameDefinition } from './game-definition';
import { GameStage, type GameStageProps } from './GameStage';

const BASKETBALL: GameDefinition<BasketballState> = {
  label: 'Basketball game',
  createState: createBasketballState,
  stepGame: stepBasketball,
  Ground: Court,
  Sprites: BasketballSprites,
};

const CATCH: GameDefinition<CatchState> = {
  label: 'Catch game',
  createState: createCatchState,
  stepGame: stepCatch,
  Ground: Meadow,
  Sprites: CatchSprites,
};

type Props = GameStageProps & { gameId: RewardGameId };

/** Fills the screen. Calls `onFinish` once: after 20 unpaused seconds, or when the operator ends it. */
export function RewardGame({ gameId, ...stageProps }: Props): ReactElement {
  return gameId === 'basketball' ? (
    <GameStage key={gameId} definition={BASKETBALL} {...stageProps} />
  ) : (
    <GameStage key={gameId} definition={CATCH} {...stageProps} />
  );
}
