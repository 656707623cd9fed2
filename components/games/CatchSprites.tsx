import type { ReactElement } from 'react';

import {
  getBasketPose,
  getCatchBallPose,
  getDragArrowsPose,
  getDragHandPose,
} from '@/lib/domain/games/catch/catch-poses';
import type { CatchState } from '@/lib/domain/games/catch/catch-state';
import { getCloudCenter } from '@/lib/domain/games/catch/cloud';

import type { Game } from './game-definition';
import { Sprite } from './Sprite';
import { CATCH_BALL_IMAGES, SPRITE_IMAGES } from './sprite-images';

type Props = { game: Game<CatchState> };

/** In drawing order, from back to front. */
export function CatchSprites({ game }: Props): ReactElement {
  return (
    <>
      {CATCH_BALL_IMAGES.map((image, index) => (
        <Sprite
          key={index}
          game={game}
          image={image}
          getPose={getCatchBallPose}
          index={index}
          testID={`ball-${index}`}
        />
      ))}
      <Sprite game={game} image={SPRITE_IMAGES.cloud} getPose={getCloudCenter} />
      <Sprite game={game} image={SPRITE_IMAGES.basket} getPose={getBasketPose} testID="basket" />
      <Sprite game={game} image={SPRITE_IMAGES.arrowsSideways} getPose={getDragArrowsPose} />
      <Sprite game={game} image={SPRITE_IMAGES.hand} getPose={getDragHandPose} testID="hint" />
    </>
  );
}
